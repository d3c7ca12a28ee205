const { palettes } = require('./lib/theme/tokens');

// Each token is a CSS variable, which ThemeScope sets for the active theme.
const tokenColors = Object.fromEntries(
  Object.keys(palettes.day).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './{app,components}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...tokenColors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    extend: { borderRadius: { control: '16px', card: '20px', sheet: '28px' } },
  },
};
