import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import SegmentedControl from '../Input/SegmentedControl';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

const EXAMPLES = {
  list: {
    caption:
      'A row per player per night, with their money in and out, or just their net.',
    rows: [
      ['Date', 'Player', 'Buy-in', 'Cash-out'],
      ['Mar 5', 'Maya', '20', '65'],
      ['Mar 5', 'Theo', '60', '25'],
      ['Mar 5', 'Priya', '20', '10'],
    ],
  },
  grid: {
    caption:
      'Nets, with a column per night or per player. An empty cell is a night off.',
    rows: [
      ['Player', 'Mar 5', 'Mar 12', 'Mar 19'],
      ['Maya', '+45', '−20', '+10'],
      ['Theo', '−35', '', '−10'],
      ['Priya', '−10', '+20', '0'],
    ],
  },
  pokerNow: {
    caption:
      'Open the game’s Ledger in Poker Now and download it. No editing needed.',
    rows: [
      ['Player', 'Buy-in', 'Stack', 'Net'],
      ['Maya', '2000', '6500', '+4500'],
      ['Theo', '6000', '2500', '−3500'],
      ['Priya', '2000', '1000', '−1000'],
    ],
  },
};

type Format = keyof typeof EXAMPLES;

const FORMAT_OPTIONS = [
  { value: 'list', label: 'Rows' },
  { value: 'grid', label: 'Grid' },
  { value: 'pokerNow', label: 'Poker Now' },
] as const;

function getCellColor(cellText: string): ColorName {
  if (cellText.startsWith('+')) {
    return 'profit';
  }
  return cellText.startsWith('−') ? 'loss' : 'foreground';
}

function ExampleRow({
  cells,
  isHeader,
}: {
  cells: string[];
  isHeader: boolean;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'flex-row border-b border-divider',
        isHeader && 'bg-cardRaised',
      )}
    >
      {cells.map((cellText, columnIndex) => (
        <View
          key={columnIndex}
          className={clsx(
            'flex-1 items-center px-1 py-2.5',
            columnIndex > 0 && 'border-l border-divider',
          )}
        >
          <AppText
            variant="caption"
            weight={isHeader ? 'semibold' : 'medium'}
            color={isHeader ? 'foregroundMuted' : getCellColor(cellText)}
            isTabular
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {cellText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A miniature sheet for each layout that an import reads. */
export default function FormatExamples(): ReactNode {
  const [format, setFormat] = useState<Format>('list');
  const { rows, caption } = EXAMPLES[format];

  return (
    <>
      <SegmentedControl<Format>
        label="Example"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Card isPadded={false}>
        {rows.map((cells, rowIndex) => (
          <ExampleRow key={rowIndex} cells={cells} isHeader={rowIndex === 0} />
        ))}
        <AppText variant="caption" className="px-4 py-3">
          {caption}
        </AppText>
      </Card>
    </>
  );
}
