import { toVisibleName } from '@homefelt/domain';

const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@＝＋－＠])/;

/** Returns '' if the cell has no visible character. */
export function parseNameCell(cellText: string): string {
  return toVisibleName(cellText.replace(FORMULA_ESCAPE_PATTERN, ''));
}

/** An apostrophe keeps a name such as "=1+1" from being a formula. `parseNameCell` removes it. */
export function formatNameCell(name: string): string {
  return FORMULA_PATTERN.test(name) ? `'${name}` : name;
}
