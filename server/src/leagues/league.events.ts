export const leagueEventSchemas = [] as const;
