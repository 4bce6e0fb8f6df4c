export const fontSizes = {
  hero: { fontSize: 38, lineHeight: 44 },
  title: { fontSize: 30, lineHeight: 36 },
  cardTitle: { fontSize: 20, lineHeight: 26 },
  heading: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  pill: { fontSize: 12, lineHeight: 16 },
} as const;

/** The most that the system text size enlarges `fontSizes`. */
export const MAX_FONT_SCALE = 1.5;
/** The same for the two largest sizes and for a screen's header. */
export const MAX_DISPLAY_FONT_SCALE = 1.2;

export const radii = { card: 20, field: 14 } as const;

export const spacing = { screenMargin: 20, cardPadding: 16, gap: 12 } as const;

export const sizes = { row: 58, mainButton: 54, touchTarget: 44 } as const;
