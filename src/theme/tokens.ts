/** The only source of colors, radii and typography. Tailwind and the SVG drawings both read it. */

const DARK_PALETTE = {
  canvas: '#000000',
  surface: '#0F0F12',
  raised: '#1C1C21',
  divider: '#26262C',
  outline: '#70707B',
  primary: '#F6F6F7',
  secondary: '#A3A3AD',
  accent: '#22C55E',
  'on-accent': '#03140A',
  positive: '#3DDC7B',
  'positive-soft': '#0B2E1A',
  warning: '#F7B13C',
  'warning-soft': '#3D2A08',
  danger: '#FF7A70',
  'danger-soft': '#3F1512',
  info: '#7DB2FF',
  'info-soft': '#10264A',
  scrim: '#000000B3',
  pressed: '#FFFFFF29',
  thumb: '#FFFFFF',
};

export type ColorName = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE: Palette = {
  canvas: '#FFFFFF',
  surface: '#F6F6F9',
  raised: '#EAEAEF',
  divider: '#E0E0E7',
  outline: '#80808B',
  primary: '#0E0E11',
  secondary: '#55555E',
  accent: '#16A34A',
  'on-accent': '#03140A',
  positive: '#116B33',
  'positive-soft': '#CFF3DC',
  warning: '#8A4506',
  'warning-soft': '#FDE7BC',
  danger: '#B01E1E',
  'danger-soft': '#FDDEDB',
  info: '#1A4FC4',
  'info-soft': '#DAE7FE',
  scrim: '#00000080',
  pressed: '#0000001F',
  thumb: '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const RADII = { badge: 8, control: 12, card: 16, hero: 20, sheet: 28, full: 999 };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const FONT_SIZES = {
  display: { size: 44, lineHeight: 52 },
  figure: { size: 28, lineHeight: 34 },
  title: { size: 22, lineHeight: 28 },
  heading: { size: 18, lineHeight: 24 },
  body: { size: 16, lineHeight: 22 },
  small: { size: 14, lineHeight: 20 },
  caption: { size: 12, lineHeight: 16 },
  overline: { size: 11, lineHeight: 16 },
};
