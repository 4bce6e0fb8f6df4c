export const notificationEventSchemas = [] as const;
