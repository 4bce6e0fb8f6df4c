import { useWindowDimensions } from 'react-native';
import type { LiveSession } from '../../store/ledger/liveSession';
import { fontSizes } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../Text/AppText';
import { listFigures } from './participantText';

export const COLUMN_LABELS = ['In', 'Out', 'Net'];

const MIN_SCREEN_WIDTH_WITH_AVATARS = 360;
const MIN_NAME_WIDTH = 86;
const AVATAR_WIDTH = 46;
const MIN_FIGURE_LENGTH = 4;
const MAX_BODY_FIGURE_LENGTH = 7;
/** The mean width of a figure's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const WIDE_COLUMN_GAP = 17;
const NARROW_COLUMN_GAP = 10;

export interface TableLayout {
  hasAvatars: boolean;
  /** A row with less room for its player moves its figures to a second line. */
  minPlayerWidth: number;
  figureVariant: 'body' | 'caption';
  /** In the order of `COLUMN_LABELS`. */
  columnWidths: number[];
}

/** Sizes each column for its longest figure, so that all rows align. */
export function useTableLayout({
  participants,
  currency,
}: LiveSession): TableLayout {
  const { width, fontScale } = useWindowDimensions();
  const rows = participants.map(participant =>
    listFigures(participant, currency),
  );
  const figureLengths = COLUMN_LABELS.map((_label, index) =>
    Math.max(
      MIN_FIGURE_LENGTH,
      ...rows.map(figures => figures[index].value.length),
    ),
  );

  const maxFigureLength = Math.max(...figureLengths);
  const hasAvatars = width >= MIN_SCREEN_WIDTH_WITH_AVATARS;
  const figureVariant =
    maxFigureLength > MAX_BODY_FIGURE_LENGTH ? 'caption' : 'body';
  const fontSize =
    fontSizes[figureVariant].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const columnGap =
    hasAvatars && maxFigureLength === MIN_FIGURE_LENGTH
      ? WIDE_COLUMN_GAP
      : NARROW_COLUMN_GAP;
  return {
    hasAvatars,
    minPlayerWidth: MIN_NAME_WIDTH + (hasAvatars ? AVATAR_WIDTH : 0),
    figureVariant,
    columnWidths: figureLengths.map(
      length => length * fontSize * CHARACTER_WIDTH_RATIO + columnGap,
    ),
  };
}
