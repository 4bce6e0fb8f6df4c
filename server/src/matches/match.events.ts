export const matchEventSchemas = [] as const;
