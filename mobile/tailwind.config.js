const path = require('node:path');

const { colorVariableNames, radii } = require('./src/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // An absolute path, because the dev project shares this configuration.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.values(colorVariableNames).map((name) => [name, `var(--${name})`]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
