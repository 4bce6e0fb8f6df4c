export const chatEventSchemas = [] as const;
