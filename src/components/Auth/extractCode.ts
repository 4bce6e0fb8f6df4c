import { SIGN_IN_CODE_LENGTH } from '@homefelt/domain';

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** The code in typed or pasted `text`, which may be spaced or part of a sentence. */
export function extractCode(text: string): string {
  const digits = text.match(WHOLE_CODE)?.[0] ?? text.replace(/\D/g, '');
  return digits.slice(0, SIGN_IN_CODE_LENGTH);
}
