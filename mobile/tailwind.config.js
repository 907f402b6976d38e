const { COLORS, FONTS, RADII } = require('./constants/theme.ts');

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-semibold` names a family here; a weight on top of it would be faked by the browser.
  corePlugins: { fontWeight: false },
  // Otherwise every element carries fifty custom properties, which slows each restyle.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    fontFamily: mapValues(FONTS, (family) => [family]),
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
};
