const plugin = require('tailwindcss/plugin');

const {
  fonts,
  palettes,
  radii,
  typeScale,
} = require('./src/shared/theme/tokens');

const kebab = (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(' ');
const mapTokens = (tokens, toEntry) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => toEntry(kebab(name), value))
  );
const variables = (palette) =>
  mapTokens(palette, (name, hex) => [`--color-${name}`, channels(hex)]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapTokens(palettes.light, (name) => [
        name,
        `rgb(var(--color-${name}) / <alpha-value>)`,
      ]),
      borderRadius: mapTokens(radii, (name, radius) => [name, `${radius}px`]),
      fontSize: mapTokens(typeScale, (name, { fontSize, lineHeight }) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
      fontFamily: { regular: [fonts.regular], strong: [fonts.bold] },
    },
  },
  plugins: [
    // On the root, so that sheets and dialogs outside the app's tree follow too.
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palettes.dark),
        },
      })
    ),
  ],
};
