const { colors } = require('./src/constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx', './src/constants/*.ts', '!./src/__tests__'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors, fontFamily: { sans: ['Inter', 'system-ui', 'sans-serif'] } },
};
