import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  border: '#E2E6EE',
  text: '#111827',
  textSecondary: '#586274',
  accent: '#1D5FD6',
  accentContainer: '#E4EDFD',
  onAccent: '#FFFFFF',
  /** The accent on a surface of the `text` colour, such as the snackbar. */
  accentInverse: '#7DB0FF',
  success: '#12733F',
  successContainer: '#DFF4E7',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  danger: '#BE2A2A',
  dangerContainer: '#FDE9E9',
  scrim: '#0C101899',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0C1018',
  surface: '#181E2A',
  border: '#2A3242',
  text: '#F2F5FA',
  textSecondary: '#9CA7BA',
  accent: '#7DB0FF',
  accentContainer: '#1D2C47',
  onAccent: '#0C1018',
  accentInverse: '#1D5FD6',
  success: '#62D695',
  successContainer: '#13291F',
  warning: '#FFC670',
  warningContainer: '#33250C',
  danger: '#FF8F8F',
  dangerContainer: '#381A1E',
  scrim: '#000000B3',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** The colours of tags and banners. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'background' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** Marks drawn on a machine's colour, in both themes. */
export const ON_SWATCH_COLOR = '#FFFFFF';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 12, button: 16, card: 22, round: 999 };
export const TOUCH_TARGET_SIZE = 48;

export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TEXT_STYLES = {
  countdownLarge: { fontFamily: FONTS.bold, fontSize: 64, lineHeight: 72, letterSpacing: -1 },
  countdown: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
