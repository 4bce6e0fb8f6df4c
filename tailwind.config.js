const { colors } = require('./src/theme/colors');
const { fontSizes, radii } = require('./src/theme/metrics');

function mapValues(record, convert) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: mapValues(fontSizes, ({ fontSize, lineHeight }) => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: { borderRadius: mapValues(radii, radius => `${radius}px`) },
  },
};
