const path = require('node:path');
const { RADII, THEMES } = require('./constants/tokens');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const mapTokens = (tokens, createEntry) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => createEntry(convertToKebabCase(name), value)),
  );
const createVariables = (colors) => mapTokens(colors, (name, color) => [`--color-${name}`, color]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because dev/ is a second project root that reuses this file.
  content: ['app', 'components', 'contexts'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapTokens(THEMES.light, (name) => [name, `var(--color-${name})`]),
    },
    extend: { borderRadius: mapTokens(RADII, (name, radius) => [name, `${radius}px`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(THEMES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(THEMES.dark) },
      }),
  ],
};
