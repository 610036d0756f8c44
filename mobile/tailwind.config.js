const path = require('node:path');
const { colors, radii, sizes } = require('./theme/tokens');

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, points]) => [name, `${points}px`]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, '{components,navigation,skeletons}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: { spacing: convertToPixels(sizes), borderRadius: convertToPixels(radii) },
  },
};
