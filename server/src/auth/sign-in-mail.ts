import type { Mail } from '../mail/mail.service.js';

export const CODE_LIFETIME_MINUTES = 10;

export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Homefelt code`,
    text: [
      `Your Homefelt sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
