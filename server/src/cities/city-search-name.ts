const COMBINING_MARKS = /\p{Mark}/gu;
const SEPARATORS = /[\s-]+/g;
const PUNCTUATION = /[^\p{Letter}\p{Number} ]/gu;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const TRANSLITERATIONS: Partial<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Lowercases `name` and removes accents and punctuation, `LIKE` wildcards included. */
export function toCitySearchName(name: string): string {
  const unaccentedName = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '');
  return [...unaccentedName]
    .map(letter => TRANSLITERATIONS[letter] ?? letter)
    .join('')
    .replace(SEPARATORS, ' ')
    .replace(PUNCTUATION, '')
    .trim();
}
