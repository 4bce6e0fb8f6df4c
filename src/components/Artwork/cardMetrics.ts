const CARD_HEIGHT_RATIO = 1.4;
const CORNER_RADIUS_RATIO = 0.14;

interface CardFrame {
  width: number;
  height: number;
  borderRadius: number;
}

export function getCardFrame(width: number): CardFrame {
  return {
    width,
    height: Math.round(width * CARD_HEIGHT_RATIO),
    borderRadius: width * CORNER_RADIUS_RATIO,
  };
}
