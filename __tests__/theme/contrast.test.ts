import { artworkColors } from '../../src/theme/artwork';
import { AVATAR_PALETTES } from '../../src/theme/avatarPalettes';
import {
  applyOpacity,
  getTint,
  resolveColor,
  type ThemeColor,
} from '../../src/theme/themeColor';
import { tierColors } from '../../src/theme/tierColors';

const MIN_CONTRAST = 4.5;

const SURFACES: ThemeColor[] = ['background', 'card', 'cardRaised', 'heroEnd'];
const ACCENTS: ThemeColor[] = [
  'foregroundMuted',
  'brandText',
  'highlight',
  'profit',
  'loss',
  'info',
  ...Object.values(tierColors),
];
const CHAT_NAME_COLORS = AVATAR_PALETTES.map(palette => palette.text);

function listPairs(textColors: ThemeColor[], fills: ThemeColor[]) {
  return textColors.flatMap(text => fills.map(fill => ({ text, fill })));
}

/** Red, green, blue and any alpha, each from 0 to 1. */
function parseChannels(hexColor: string): number[] {
  return (hexColor.match(/\w\w/g) ?? []).map(pair => parseInt(pair, 16) / 255);
}

/** Relative luminance, as WCAG 2.2 defines it. */
function calculateLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `overlay` is an eight-digit hex value drawn between `fill` and `text`. */
function calculateContrast(
  text: ThemeColor,
  fill: ThemeColor,
  overlay = '#00000000',
): number {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3];
  const fillChannels = parseChannels(resolveColor(fill)).map(
    (value, index) => value * (1 - alpha) + overlayChannels[index] * alpha,
  );
  const luminances = [parseChannels(resolveColor(text)), fillChannels].map(
    calculateLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures #767676 on white as 4.54:1, the reference value', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it.each([
  ...listPairs(['foreground', ...ACCENTS], [...SURFACES, 'heroStart']),
  ...listPairs(['foregroundSubtle'], SURFACES),
  ...listPairs(['foreground'], ['brand', 'brandDeep']),
  ...listPairs(['background'], ['highlight']),
  ...listPairs(CHAT_NAME_COLORS, ['cardRaised']),
  ...listPairs(
    [artworkColors.blackSuit, artworkColors.redSuit],
    [artworkColors.cardFace],
  ),
  ...listPairs(['foreground', 'highlight'], [artworkColors.feltCenter]),
])('keeps 4.5:1 for $text on $fill', ({ text, fill }) => {
  expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it.each(listPairs(ACCENTS, SURFACES))(
  'keeps 4.5:1 for a $text pill on $fill',
  ({ text, fill }) => {
    const contrast = calculateContrast(text, fill, getTint(text));

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

it.each(AVATAR_PALETTES)(
  'keeps 4.5:1 for an initial at the centre of the $start avatar',
  ({ start, end }) => {
    const contrast = calculateContrast(
      'foreground',
      start,
      applyOpacity(end, 0.5),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
