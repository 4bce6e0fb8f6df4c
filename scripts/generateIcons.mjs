// Renders the launcher and notification icons from src/assets into android/ and ios/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MARK_PATH = 'src/assets/mark.svg';
const MONOCHROME_MARK_PATH = 'src/assets/mark-monochrome.svg';
const BACKGROUND_PATH = 'src/assets/icon-background.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_PATH =
  'ios/Homefelt/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE = 1024;

const SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** Each layer is centred, and `ratio` is its share of the icon's width. */
const BACKGROUND_LAYER = { svgPath: BACKGROUND_PATH, ratio: 1 };
const IOS_LAYERS = [BACKGROUND_LAYER, { svgPath: MARK_PATH, ratio: 0.76 }];

// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    layer: { svgPath: MARK_PATH, ratio: 0.92 },
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    sizeDp: 108,
    layer: BACKGROUND_LAYER,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    layer: { svgPath: MARK_PATH, ratio: 0.5 },
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    layer: { svgPath: MONOCHROME_MARK_PATH, ratio: 0.44 },
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    layer: { svgPath: MONOCHROME_MARK_PATH, ratio: 0.92 },
  },
];

async function renderLayer({ svgPath, ratio }, iconSize) {
  const margin = Math.round((iconSize * (1 - ratio)) / 2);
  const input = await sharp(svgPath)
    .resize(iconSize - 2 * margin)
    .png()
    .toBuffer();
  return { input };
}

async function renderIcon(layers, size) {
  const overlays = await Promise.all(
    layers.map(layer => renderLayer(layer, size)),
  );
  const canvas = {
    width: size,
    height: size,
    channels: 4,
    background: 'transparent',
  };
  return sharp({ create: canvas }).composite(overlays);
}

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  for (const { type, name, sizeDp, layer } of ANDROID_ICONS) {
    const outputDirectory = path.join(
      ANDROID_RESOURCE_DIRECTORY,
      `${type}-${density}`,
    );
    await mkdir(outputDirectory, { recursive: true });
    const icon = await renderIcon([layer], sizeDp * scale);
    await icon.toFile(path.join(outputDirectory, `${name}.png`));
  }
}

// App Store Connect rejects an icon that has an alpha channel.
const iosIcon = await renderIcon(IOS_LAYERS, IOS_ICON_SIZE);
await iosIcon.removeAlpha().toFile(IOS_ICON_PATH);
