import { cleanDisplayName } from '@homefelt/domain';

const INVISIBLE_CHARACTER_PATTERN =
  /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The apostrophe with which an export keeps a name such as "=1+1" from being a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;
const MAX_NAME_LENGTH = 100;

/** Returns '' if the cell has no visible character. */
export function parseNameCell(cellText: string): string {
  return cleanDisplayName(
    cellText
      .slice(0, MAX_NAME_LENGTH)
      .replace(FORMULA_ESCAPE_PATTERN, '')
      .replace(/\s/g, ' ')
      .replace(INVISIBLE_CHARACTER_PATTERN, ''),
  );
}
