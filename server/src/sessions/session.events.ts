export const sessionEventSchemas = [] as const;
