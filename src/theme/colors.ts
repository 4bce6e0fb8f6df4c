export const colors = {
  background: '#05000A',
  card: '#0E0618',
  cardRaised: '#1A0B2E',
  divider: '#2A1040',
  outline: '#3A144E',
  outlineStrong: '#5B1F7D',
  track: '#26202F',
  /** Fills only: its contrast on `background` is below 4.5. Text uses `brandText`. */
  brand: '#8B3DFF',
  brandDeep: '#6D28D9',
  brandText: '#B366FF',
  heroStart: '#2E1160',
  heroEnd: '#12071F',
  foreground: '#FFFFFF',
  foregroundMuted: '#A79BB8',
  /** Its contrast on `heroStart` is below 4.5. Text on a hero card uses `foregroundMuted`. */
  foregroundSubtle: '#8F80A8',
  highlight: '#FFB444',
  profit: '#34D98B',
  loss: '#FF6B7A',
  info: '#5CC8FF',
} as const;

export type ColorName = keyof typeof colors;
