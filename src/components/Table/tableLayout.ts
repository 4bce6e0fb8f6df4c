/** `x` is measured from the table's centre line and `y` from its top. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface SeatLayout {
  cardWidth: number;
  cards: Point;
  plate: Point;
  bet: Point;
  handName: Point;
  dealerButton: Point;
}

export interface TableLayout {
  felt: Size & { top: number };
  boardCardWidth: number;
  board: Point;
  pot: Point;
  viewer: SeatLayout;
  opponent: SeatLayout;
}

/** Text on the felt has fixed room, so it follows the system text size only this far. */
export const TABLE_MAX_FONT_SCALE = 1.15;

/** Keeps the felt upright in a wide window. */
const MAX_HORIZONTAL_STRETCH = 1.15;

const REGULAR_SIZE: Size = { width: 390, height: 530 };
const REGULAR_LAYOUT: TableLayout = {
  felt: { top: 56, width: 366, height: 440 },
  boardCardWidth: 54,
  board: { x: 0, y: 254 },
  pot: { x: 0, y: 190 },
  opponent: {
    cardWidth: 50,
    cards: { x: 0, y: 40 },
    plate: { x: 0, y: 95 },
    bet: { x: 0, y: 143 },
    handName: { x: 0, y: 141 },
    dealerButton: { x: 104, y: 122 },
  },
  viewer: {
    cardWidth: 72,
    cards: { x: 0, y: 424 },
    plate: { x: 0, y: 493 },
    bet: { x: 0, y: 317 },
    handName: { x: 0, y: 352 },
    dealerButton: { x: 104, y: 450 },
  },
};

const COMPACT_SIZE: Size = { width: 320, height: 344 };
const COMPACT_LAYOUT: TableLayout = {
  felt: { top: 26, width: 308, height: 286 },
  boardCardWidth: 43,
  board: { x: 0, y: 168 },
  pot: { x: 0, y: 115 },
  opponent: {
    cardWidth: 38,
    cards: { x: -72, y: 33 },
    plate: { x: 60, y: 33 },
    bet: { x: 0, y: 80 },
    handName: { x: 0, y: 80 },
    dealerButton: { x: 122, y: 80 },
  },
  viewer: {
    cardWidth: 49,
    cards: { x: -78, y: 300 },
    plate: { x: 60, y: 301 },
    bet: { x: 0, y: 218 },
    handName: { x: 0, y: 247 },
    dealerButton: { x: 122, y: 255 },
  },
};

/** Stretches the positions of a reference layout to `size` and scales its cards uniformly. */
export function calculateTableLayout(
  size: Size,
  isCompact: boolean,
): TableLayout {
  const referenceSize = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const reference = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const verticalScale = size.height / referenceSize.height;
  const horizontalScale = Math.min(
    size.width / referenceSize.width,
    verticalScale * MAX_HORIZONTAL_STRETCH,
  );
  const cardScale = Math.min(horizontalScale, verticalScale);

  const scalePoint = ({ x, y }: Point): Point => ({
    x: x * horizontalScale,
    y: y * verticalScale,
  });
  const scaleSeat = (seat: SeatLayout): SeatLayout => ({
    cardWidth: Math.round(seat.cardWidth * cardScale),
    cards: scalePoint(seat.cards),
    plate: scalePoint(seat.plate),
    bet: scalePoint(seat.bet),
    handName: scalePoint(seat.handName),
    dealerButton: scalePoint(seat.dealerButton),
  });

  return {
    felt: {
      top: reference.felt.top * verticalScale,
      width: reference.felt.width * horizontalScale,
      height: reference.felt.height * verticalScale,
    },
    boardCardWidth: Math.round(reference.boardCardWidth * cardScale),
    board: scalePoint(reference.board),
    pot: scalePoint(reference.pot),
    viewer: scaleSeat(reference.viewer),
    opponent: scaleSeat(reference.opponent),
  };
}

export function calculateOffset(from: Point, to: Point): Point {
  return { x: to.x - from.x, y: to.y - from.y };
}
