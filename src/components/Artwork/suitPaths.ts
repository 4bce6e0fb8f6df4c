import type { Suit } from '@homefelt/domain';

/** Each path is centred in a 100 by 100 view box. */
export const SUIT_PATHS: Record<Suit, string> = {
  clubs:
    'M50 3a22 22 0 0 1 18 34.7A22 22 0 1 1 54.5 69c1 13 5 21 13.5 28H32c8.5-7 12.5-15 13.5-28A22 22 0 1 1 32 37.7 22 22 0 0 1 50 3Z',
  diamonds: 'M50 1Q67 28 89 50 67 72 50 99 33 72 11 50 33 28 50 1Z',
  hearts:
    'M50 95C37 76 3 58 3 32 3 17 14 7 27 7c10 0 19 6 23 16C54 13 63 7 73 7c13 0 24 10 24 25 0 26-34 44-47 63Z',
  spades:
    'M50 2c13 20 44 35 44 58 0 13-10 21-21 21-8 0-15-4-19-10 1 12 5 20 13 27H33c8-7 12-15 13-27-4 6-11 10-19 10C16 81 6 73 6 60 6 37 37 22 50 2Z',
};
