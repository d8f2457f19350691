const { light, dark } = require('./src/lib/theme-colors.json');

const channelsOf = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, channelsOf(hex)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    // Not under `extend`, so that no colour exists beside the tokens.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`])),
    },
    extend: {
      fontFamily: {
        inter: 'Inter_400Regular',
        'inter-medium': 'Inter_500Medium',
        'inter-semibold': 'Inter_600SemiBold',
        'inter-bold': 'Inter_700Bold',
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variablesOf(light), '@media (prefers-color-scheme: dark)': { ':root': variablesOf(dark) } }),
  ],
};
