import { cleanDisplayName } from '@homefelt/domain';

const INVISIBLE_CHARACTER_PATTERN =
  /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The apostrophe with which an export keeps a name such as "=1+1" from being a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

/** Returns '' if the cell has no visible character. */
export function parseNameCell(cellText: string): string {
  return cleanDisplayName(
    cellText
      .replace(FORMULA_ESCAPE_PATTERN, '')
      .replace(/\s/g, ' ')
      .replace(INVISIBLE_CHARACTER_PATTERN, ''),
  );
}
