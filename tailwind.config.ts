import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, FONT_SIZES, PALETTES, RADII } from './src/theme/tokens';

const ROOT_FONT_SIZE = 16;
const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 32, 36, 40,
];

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.dark).map((name) => [name, `var(--${name})`])),
    },
    // Spacing is in px and font sizes are in rem, so that a browser's text size scales only text.
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: Object.fromEntries(
      Object.entries(FONT_SIZES).map(([name, { size, lineHeight }]) => [
        name,
        [`${size / ROOT_FONT_SIZE}rem`, `${lineHeight / ROOT_FONT_SIZE}rem`],
      ]),
    ),
    borderRadius: Object.fromEntries(
      Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
    ),
    fontFamily: Object.fromEntries(
      Object.entries(FONT_FAMILIES).map(([name, family]) => [name, [family, 'sans-serif']]),
    ),
  },
  corePlugins: {
    // Each weight is a separate font family, so `font-bold` selects a family.
    fontWeight: false,
    // react-native-web has its own reset, and Tailwind's sets a low-contrast placeholder color.
    preflight: false,
  },
} satisfies Config;
