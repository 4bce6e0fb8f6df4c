export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_RESEND_INTERVAL_MS = 30_000;
export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;

// U+2800, the blank Braille pattern, is invisible but belongs to none of these classes.
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** The form in which a display name is stored and shown. */
export function cleanDisplayName(displayName: string): string {
  return displayName.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** As `cleanDisplayName`, for a guest's or an imported name. An emoji can contain an invisible character. */
export function toVisibleName(name: string): string {
  return cleanDisplayName(
    name.replace(/\s/g, ' ').replace(INVISIBLE_CHARACTERS, ''),
  );
}

/** The form in which names are compared. */
export function normalizeDisplayName(displayName: string): string {
  return toVisibleName(displayName.normalize('NFKC').toLowerCase());
}

/** Returns the message to show beside the field, or null if `displayName` is valid. */
export function getDisplayNameError(displayName: string): string | null {
  if (displayName.match(INVISIBLE_CHARACTERS)) {
    return 'Use only visible characters.';
  }
  const codePointCount = [...cleanDisplayName(displayName)].length;
  if (
    codePointCount < MIN_DISPLAY_NAME_LENGTH ||
    codePointCount > MAX_DISPLAY_NAME_LENGTH
  ) {
    return `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`;
  }
  return null;
}
