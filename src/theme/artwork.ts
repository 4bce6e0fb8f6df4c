import { colors } from './colors';

export const artworkColors = {
  cardFace: '#FFFFFF',
  blackSuit: '#150A22',
  redSuit: '#D91E3E',
  cardBackStart: '#8B3DFF',
  cardBackEnd: '#3B1380',
  cardBackEdge: '#EDE4FA',
  chipEdge: '#FFFFFF',
  feltCenter: '#56219F',
  feltMiddle: '#38146F',
  feltEdge: '#190933',
  rail: '#140828',
} as const;

/** Values for the `boxShadow` style. */
export const artworkShadows = {
  card: '0 3px 10px rgba(0, 0, 0, 0.4)',
  chip: '0 6px 22px rgba(0, 0, 0, 0.5)',
  highlight: '0 0 18px rgba(255, 180, 68, 0.5)',
  rail: '0 0 44px rgba(139, 61, 255, 0.32)',
  /** These two fade the content that scrolls under a footer. */
  screenFooter: `0 -6px 8px 2px ${colors.background}`,
  sheetFooter: `0 -6px 6px 2px ${colors.heroEnd}`,
} as const;
