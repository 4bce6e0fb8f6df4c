export const AVATAR_PALETTES = [
  { start: '#E0317F', end: '#7A1526', text: '#FF8AC0' },
  { start: '#8035DD', end: '#64177A', text: '#C79BFF' },
  { start: '#17A47E', end: '#11606B', text: '#6EEBC4' },
  { start: '#C77722', end: '#6B6114', text: '#FFBE78' },
  { start: '#2E9BDD', end: '#172A78', text: '#7FCFFF' },
  { start: '#4553E8', end: '#33177F', text: '#A3ACFF' },
  { start: '#EB6428', end: '#85300F', text: '#FFA27A' },
  { start: '#55A630', end: '#1B5E2B', text: '#A5E57F' },
  { start: '#14A8C2', end: '#0D4F6E', text: '#6FE3F5' },
  { start: '#7783A6', end: '#333A5C', text: '#BFC8E6' },
  { start: '#B93BD6', end: '#471A8A', text: '#E79BFF' },
] as const;

export type AvatarPalette = (typeof AVATAR_PALETTES)[number];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

/** The same `playerId` gets the same palette on every screen and phone. */
export function getAvatarPalette(playerId: string): AvatarPalette {
  let hash = 0;
  for (const character of playerId) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return AVATAR_PALETTES[hash % AVATAR_PALETTES.length];
}
