const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EEECE6',
  border: '#E0DDD5',
  borderStrong: '#8A857A',
  text: '#1C1B18',
  textMuted: '#5A564D',
  primary: '#0B5D3B',
  onPrimary: '#FFFFFF',
  primarySoft: '#E2F0E8',
  brand: '#0A4A30',
  onBrand: '#FFFFFF',
  accent: '#F5B83D',
  warning: '#774800',
  warningSoft: '#FDF0D3',
  danger: '#AE241C',
  dangerSoft: '#FCE9E7',
  scrim: '#14130F99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#131311',
  surface: '#1D1D1A',
  surfaceMuted: '#2A2925',
  border: '#36352F',
  borderStrong: '#878378',
  text: '#F2F0EA',
  textMuted: '#B5B1A6',
  primary: '#72D4A2',
  onPrimary: '#05271A',
  primarySoft: '#173427',
  brand: '#0F3524',
  onBrand: '#FFFFFF',
  accent: '#F5B83D',
  warning: '#F5C566',
  warningSoft: '#3A2D10',
  danger: '#FFA69E',
  dangerSoft: '#431C19',
  scrim: '#000000B3',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TYPE_SCALE = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 28 },
  display: { fontSize: 28, lineHeight: 36 },
} as const;

/** The steps of the 4-point grid. */
export type Spacing = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const RADII = { small: 6, control: 10, card: 14, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const NARROW_MAX_WIDTH = 260;
export const DESKTOP_MIN_WIDTH = 1024;
