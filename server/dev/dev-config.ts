import { type AppConfig, parseConfig } from '../src/config/app-config.js';

export const ADMIN_EMAIL = 'admin@homefelt.test';
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/homefelt';

/** Fills in a local value for every variable that production requires. */
export function createDevConfig(variables: NodeJS.ProcessEnv): AppConfig {
  const { HOST = '127.0.0.1', PORT = '3000' } = variables;
  return parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Homefelt <hello@homefelt.test>',
    AUTH_SECRET: 'development-secret-that-protects-nothing',
    ADMIN_EMAILS: ADMIN_EMAIL,
    ...variables,
    HOST,
    PORT,
  });
}
