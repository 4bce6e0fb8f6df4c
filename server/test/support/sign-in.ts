import type { TestServer } from './test-server.js';

/** Requests a code for `email` and reads it from the mail that arrives. */
export async function requestSignInCode(
  server: Pick<TestServer, 'api' | 'mailInbox'>,
  email: string,
): Promise<string> {
  await server.api.post('/auth/request').send({ email }).expect(204);
  const [mail] = server.mailInbox.listMail(email.trim());
  const code = mail.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`mail text has no six-digit code: ${mail.text}`);
  }
  return code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
