export const LIGHT_PALETTE = {
  header: '#1B4FD8',
  brand: '#1B4FD8',
  brandText: '#1B4FD8',
  brandSubtle: '#E8EEFC',
  /** Text and icons on `header`, `brand` and the solid colours. */
  onSolid: '#FFFFFF',
  background: '#F3F6FA',
  card: '#FFFFFF',
  control: '#E9EEF4',
  outline: '#DCE3EC',
  foreground: '#16212E',
  foregroundMuted: '#566576',
  neutralSolid: '#66727F',
  success: '#13753A',
  successSubtle: '#E4F5EA',
  successSolid: '#1E9E55',
  error: '#C62231',
  errorSubtle: '#FDECEE',
  errorSolid: '#C62231',
  warning: '#7A4B00',
  warningSubtle: '#FFF4DB',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  header: '#16264D',
  brand: '#3566E8',
  brandText: '#94B2FF',
  brandSubtle: '#1A2849',
  background: '#0A0F16',
  card: '#161E29',
  control: '#212B38',
  outline: '#2B3746',
  foreground: '#F0F4F8',
  foregroundMuted: '#9AA8B8',
  success: '#5BD287',
  successSubtle: '#12301F',
  error: '#FF8E98',
  errorSubtle: '#38171C',
  warning: '#FFD68A',
  warningSubtle: '#33270F',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};
