import type { BotDials } from './dials.ts';

export type BotStyleId = 'rock' | 'station' | 'shark' | 'gambler' | 'maniac';

/** `name`, `tagline` and `description` are user-facing. */
export interface BotStyle {
  id: BotStyleId;
  name: string;
  tagline: string;
  description: string;
  dials: BotDials;
}

const STYLES_BY_ID: Record<BotStyleId, BotStyle> = {
  rock: {
    id: 'rock',
    name: 'The Rock',
    tagline: 'Very tight',
    description: 'Waits for a big hand. When it bets, believe it.',
    dials: { tight: 100, aggr: 35, bluff: 0, sticky: 15, sizing: 35, tilt: 10 },
  },
  station: {
    id: 'station',
    name: 'The Station',
    tagline: 'Hates to fold',
    description: 'Calls you down with almost anything, and rarely raises.',
    dials: { tight: 25, aggr: 10, bluff: 5, sticky: 95, sizing: 20, tilt: 40 },
  },
  shark: {
    id: 'shark',
    name: 'The Shark',
    tagline: 'Calm, sharp',
    description: 'Bets big with the best of it and never loses its cool.',
    dials: { tight: 45, aggr: 90, bluff: 20, sticky: 40, sizing: 80, tilt: 0 },
  },
  gambler: {
    id: 'gambler',
    name: 'The Gambler',
    tagline: 'Loose, tricky',
    description: 'Loves a flop and a bluff, and chases its losses.',
    dials: { tight: 15, aggr: 55, bluff: 60, sticky: 80, sizing: 50, tilt: 70 },
  },
  maniac: {
    id: 'maniac',
    name: 'The Maniac',
    tagline: 'Loose, wild',
    description: 'Raises any two cards and dares you to call.',
    dials: { tight: 0, aggr: 100, bluff: 95, sticky: 75, sizing: 95, tilt: 90 },
  },
};

export const BOT_STYLES: readonly BotStyle[] = Object.values(STYLES_BY_ID);

export const STRONGEST_BOT_STYLE = STYLES_BY_ID.shark;

/** A new bot's dials, and a mirror's style in a situation it has not seen. */
export const DEFAULT_DIALS: BotDials = {
  tight: 50,
  aggr: 50,
  bluff: 30,
  sticky: 40,
  sizing: 40,
  tilt: 20,
};

export function getBotStyle(styleId: BotStyleId): BotStyle {
  return STYLES_BY_ID[styleId];
}
