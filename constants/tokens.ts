// The design tokens. Tailwind's theme is built from this file, which is the only one with colors.

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EFE7',
  surfaceInverse: '#1B1813',
  onInverse: '#F7F3EA',
  onInverseMuted: '#B3AC9F',
  inverseDivider: '#6B655A',
  text: '#1B1813',
  textMuted: '#6B655A',
  divider: '#E9E4DA',
  inputBorder: '#8F887B',
  primary: '#FABB5B',
  onPrimary: '#1B1813',
  primaryText: '#8A5200',
  primaryTint: '#FEF1DE',
  success: '#047857',
  successTint: '#E3F4EC',
  danger: '#BE2F22',
  dangerTint: '#FCE9E6',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#14120E',
  surface: '#211E19',
  surfaceMuted: '#2C2821',
  surfaceInverse: '#2C2821',
  text: '#F7F3EA',
  textMuted: '#B3AC9F',
  divider: '#353028',
  inputBorder: '#7D766A',
  primaryText: '#FABB5B',
  primaryTint: '#3A2D17',
  success: '#5FD6A4',
  successTint: '#15352A',
  danger: '#FF9185',
  dangerTint: '#41201C',
};

export const THEMES = { light: lightColors, dark: darkColors };

/** The same in both themes: QR codes, text on a voucher's color, and what lies over the camera. */
export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const SCRIM = 'rgba(0, 0, 0, 0.6)';

export const VOUCHER_COLORS = {
  teal: '#0F766E',
  red: '#B83A26',
  indigo: '#4338CA',
  magenta: '#A21C6B',
  blue: '#1D5FB8',
  green: '#3F6B21',
  brown: '#6B3F23',
  charcoal: '#292524',
  amber: '#FABB5B',
  pink: '#F7A8B8',
  mint: '#9ADBC5',
  lavender: '#B9C4FA',
};

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const FONT_SIZES = {
  xs: { fontSize: 12, lineHeight: 16 },
  sm: { fontSize: 14, lineHeight: 20 },
  base: { fontSize: 16, lineHeight: 24 },
  lg: { fontSize: 18, lineHeight: 28 },
  xl: { fontSize: 24, lineHeight: 30 },
  '2xl': { fontSize: 28, lineHeight: 34 },
  '3xl': { fontSize: 40, lineHeight: 48 },
};

export const RADII = { tile: 10, control: 14, card: 18, ticket: 22 };
export const SCREEN_PADDING = 20;
/** The bottom padding that lets content scroll clear of the tab bar's raised button. */
export const TAB_BAR_CLEARANCE = 56;
export const CARD_SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.06)' };
