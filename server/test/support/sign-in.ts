import type { TestServer } from './test-server.js';

type SignInServer = Pick<TestServer, 'api' | 'mailInbox'>;

export function sendCodeRequest(server: SignInServer, email: string) {
  return server.api.post('/auth/request').send({ email });
}

/** Requests a code for `email` and reads it from the mail that arrives. */
export async function requestSignInCode(
  server: SignInServer,
  email: string,
): Promise<string> {
  await sendCodeRequest(server, email).expect(204);
  const [mail] = server.mailInbox.listMail(email.trim());
  const code = mail.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`mail text has no six-digit code: ${mail.text}`);
  }
  return code;
}

export function verifySignInCode(
  server: SignInServer,
  email: string,
  code: string,
) {
  return server.api.post('/auth/verify').send({ email, code });
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
