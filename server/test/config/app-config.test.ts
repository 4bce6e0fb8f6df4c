import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config/app-config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://homefelt@database.test/homefelt',
  HOST: '0.0.0.0',
  PORT: '3000',
  PUBLIC_URL: 'https://homefelt.test',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'hello@homefelt.test',
  AUTH_SECRET: 'x'.repeat(32),
};

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', name => {
    expect(() =>
      parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined }),
    ).toThrow(name);
  });

  it('refuses a short AUTH_SECRET', () => {
    expect(() =>
      parseConfig({ ...REQUIRED_VARIABLES, AUTH_SECRET: 'short' }),
    ).toThrow('AUTH_SECRET');
  });

  it('has no admin by default', () => {
    expect(parseConfig(REQUIRED_VARIABLES).adminEmails).toEqual([]);
  });

  it('trims and lowercases ADMIN_EMAILS', () => {
    const config = parseConfig({
      ...REQUIRED_VARIABLES,
      ADMIN_EMAILS: 'Ada@Homefelt.test, bo@homefelt.test',
    });

    expect(config.adminEmails).toEqual([
      'ada@homefelt.test',
      'bo@homefelt.test',
    ]);
  });
});
