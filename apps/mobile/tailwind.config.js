const defaults = require('tailwindcss/defaultTheme');

const { colors } = require('./src/constants/theme');

/** A browser's text size then scales text and not the gutters, as a phone's does. */
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`),
    ]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx', './src/constants/*.ts', '!./src/__tests__'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // By default, Tailwind has a browser work out some fifty variables for every element, and for its
  // ::before and ::after. global.css has the few resets that the app needs.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? 'web') === 'web' },
  corePlugins: {
    preflight: false,
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors,
    spacing: inPixels(defaults.spacing),
    borderRadius: inPixels(defaults.borderRadius),
    extend: {
      // Anywhere but here, NativeWind's preset puts the system font back on phones.
      fontFamily: { sans: ['Inter', 'system-ui', 'sans-serif'] },
      // A basis says how much room text needs before its row wraps, so it grows with the text.
      flexBasis: defaults.spacing,
    },
  },
};
