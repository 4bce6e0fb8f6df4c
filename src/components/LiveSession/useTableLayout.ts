import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import type { LiveSession } from '../../store/ledger/liveSession';
import { fontSizes, spacing } from '../../theme/metrics';
import type { TextVariant } from '../Text/AppText';
import { listFigures } from './participantText';

export const COLUMN_LABELS = ['In', 'Out', 'Net'];

/** The screen margin, the card's border and the row's padding. */
const ROW_INSET = spacing.screenMargin + 15;
const MIN_NAME_WIDTH = 86;
/** Includes the gap before the name. */
export const AVATAR_WIDTH = 46;
const MIN_COLUMN_GAP = 10;
const MAX_COLUMN_GAP = 18;
const MIN_FIGURE_LENGTH = 4;
const MAX_BODY_FIGURE_LENGTH = 5;
const MAX_CAPTION_FIGURE_LENGTH = 11;
/** The mean width of a figure's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

export interface TableLayout {
  hasAvatars: boolean;
  /** The figures leave no room for the name, so they take a line below it. */
  isStacked: boolean;
  figureVariant: TextVariant;
  /** In the order of `COLUMN_LABELS`. */
  columnWidths: number[];
}

function getFigureVariant(figureLength: number): TextVariant {
  if (figureLength <= MAX_BODY_FIGURE_LENGTH) {
    return 'body';
  }
  return figureLength <= MAX_CAPTION_FIGURE_LENGTH ? 'caption' : 'pill';
}

/** Sizes each column for its longest figure. As room runs out, the gaps narrow and the avatars go. */
function calculateTableLayout(
  figureLengths: number[],
  windowWidth: number,
  fontScale: number,
): TableLayout {
  const figureVariant = getFigureVariant(Math.max(...figureLengths));
  const characterWidth =
    fontSizes[figureVariant].fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const figureWidths = figureLengths.map(length => length * characterWidth);

  const usedWidth = figureWidths.reduce(
    (sum, figureWidth) => sum + figureWidth,
    2 * ROW_INSET + AVATAR_WIDTH + MIN_NAME_WIDTH * fontScale,
  );
  const availableGap = (windowWidth - usedWidth) / COLUMN_LABELS.length;
  const hasAvatars = availableGap >= MIN_COLUMN_GAP;
  const freeGap = hasAvatars
    ? availableGap
    : availableGap + AVATAR_WIDTH / COLUMN_LABELS.length;
  const columnGap = freeGap >= MAX_COLUMN_GAP ? MAX_COLUMN_GAP : MIN_COLUMN_GAP;

  return {
    hasAvatars,
    isStacked: freeGap < MIN_COLUMN_GAP,
    figureVariant,
    columnWidths: figureWidths.map(figureWidth => figureWidth + columnGap),
  };
}

export function useTableLayout({
  participants,
  currency,
}: LiveSession): TableLayout {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const rows = participants.map(participant =>
    listFigures(participant, currency),
  );
  const [inLength, outLength, netLength] = COLUMN_LABELS.map((_label, index) =>
    Math.max(
      MIN_FIGURE_LENGTH,
      ...rows.map(figures => figures[index].value.length),
    ),
  );

  return useMemo(
    () =>
      calculateTableLayout([inLength, outLength, netLength], width, fontScale),
    [inLength, outLength, netLength, width, fontScale],
  );
}
