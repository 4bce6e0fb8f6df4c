export interface Display {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

/** iPhone 14. */
export const LARGE_DISPLAY: Display = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

/** First-generation iPhone SE. */
export const SMALL_DISPLAY: Display = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
