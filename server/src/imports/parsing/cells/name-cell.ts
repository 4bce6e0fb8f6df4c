import { cleanDisplayName } from '@homefelt/domain';

const INVISIBLE_CHARACTER_PATTERN =
  /[\p{Cc}\p{Cf}\p{Cs}\p{Co}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@＝＋－＠])/;

/** Returns '' if the cell has no visible character. */
export function parseNameCell(cellText: string): string {
  return cleanDisplayName(
    cellText
      .replace(FORMULA_ESCAPE_PATTERN, '')
      .replace(/\s/g, ' ')
      .replace(INVISIBLE_CHARACTER_PATTERN, ''),
  );
}

/** An apostrophe keeps a name such as "=1+1" from being a formula. `parseNameCell` removes it. */
export function formatNameCell(name: string): string {
  return FORMULA_PATTERN.test(name) ? `'${name}` : name;
}
