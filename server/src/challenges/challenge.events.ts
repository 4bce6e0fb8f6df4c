export const challengeEventSchemas = [] as const;
