export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
const INVITE_CODE_PATTERN = new RegExp(
  `^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`,
);
const INVITE_LINK_PATTERN = /(?:homefelt:\/|https?:\/\/\S+)\/join\/(\w+)/i;

/** `getRandomIndex(length)` returns a uniform integer from 0 to `length - 1`. */
export function generateInviteCode(
  getRandomIndex: (length: number) => number,
): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Ignores case and spaces. The alphabet has no 0 or 1, so they mean O and I. */
export function normalizeInviteCode(text: string): string {
  return text
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
}

function parseBareCode(text: string): string | null {
  const inviteCode = normalizeInviteCode(text);
  return INVITE_CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

/** The code of the first invite link in `text`, or null. */
export function parseInviteLink(text: string): string | null {
  const linkedCode = INVITE_LINK_PATTERN.exec(text)?.[1];
  return linkedCode === undefined ? null : parseBareCode(linkedCode);
}

/** Accepts a code, an invite link, or a message that contains an invite link. */
export function parseInviteCode(text: string): string | null {
  return parseInviteLink(text) ?? parseBareCode(text);
}
