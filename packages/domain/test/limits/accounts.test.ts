import { describe, expect, it } from 'vitest';
import { getDisplayNameError, normalizeDisplayName } from '../../src/index.ts';

describe('getDisplayNameError', () => {
  it.each(['Sam', 'a'.repeat(20), '🂡'.repeat(20), 'Zoë O’Neil', '山田太郎'])(
    'accepts %s',
    displayName => {
      expect(getDisplayNameError(displayName)).toBeNull();
    },
  );

  it.each(['Al', ' Al  ', '🂡🂡', 'a'.repeat(21)])(
    'refuses the length of "%s"',
    displayName => {
      expect(getDisplayNameError(displayName)).toBe('Use 3 to 20 characters.');
    },
  );

  it.each([
    { name: 'NUL', character: '\0' },
    { name: 'a line feed', character: '\n' },
    { name: 'a zero-width space', character: '\u200B' },
    { name: 'a direction override', character: '\u202E' },
    { name: 'a Hangul filler', character: '\u3164' },
    { name: 'a blank Braille pattern', character: '\u2800' },
    { name: 'a lone surrogate', character: '\uD83C' },
  ])('refuses a name with $name', ({ character }) => {
    expect(getDisplayNameError(`Ma${character}ya`)).toBe(
      'Use only visible characters.',
    );
  });
});

describe('normalizeDisplayName', () => {
  it.each([
    'RIVER RAT',
    ' River   Rat ',
    'River\tRat\uFE0F',
    'Ｒｉｖｅｒ\u3000Ｒａｔ',
  ])('reduces "%s" to "river rat"', displayName => {
    expect(normalizeDisplayName(displayName)).toBe('river rat');
  });
});
