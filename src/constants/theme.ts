import type {TextStyle} from 'react-native';

export type ColorScheme = 'light' | 'dark';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  primary: string;
  onPrimary: string;
  textPrimary: string;
  textSecondary: string;
}

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: {
    background: '#F4F4F4',
    surface: '#FFFFFF',
    surfaceMuted: '#E8E8E8',
    border: '#D6D6D6',
    primary: '#141414',
    onPrimary: '#FFFFFF',
    textPrimary: '#141414',
    textSecondary: '#5C5C5C',
  },
  dark: {
    background: '#0E0E0E',
    surface: '#1C1C1C',
    surfaceMuted: '#2B2B2B',
    border: '#3D3D3D',
    primary: '#FFFFFF',
    onPrimary: '#141414',
    textPrimary: '#FFFFFF',
    textSecondary: '#ABABAB',
  },
};

/** Hero surfaces are dark in both colour schemes. */
export const HERO_GRADIENT = {start: '#303030', end: '#0A0A0A'};
export const FLOATING_SHADOW = '0px 8px 24px rgba(0, 0, 0, 0.14)';

/** One family per weight: Android does not select a weight within a bundled family. */
export const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  italic: 'Poppins-Italic',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  serif: 'DMSerifDisplay-Regular',
  serifItalic: 'DMSerifDisplay-Italic',
};

export const TEXT_STYLES = {
  numeral: {fontFamily: FONT_FAMILIES.serif, fontSize: 44, lineHeight: 52},
  display: {fontFamily: FONT_FAMILIES.serif, fontSize: 32, lineHeight: 38},
  title: {fontFamily: FONT_FAMILIES.serif, fontSize: 26, lineHeight: 32},
  heading: {fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26},
  quotation: {
    fontFamily: FONT_FAMILIES.serifItalic,
    fontSize: 20,
    lineHeight: 26,
  },
  body: {fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22},
  bodyMedium: {fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22},
  bodyStrong: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 15,
    lineHeight: 22,
  },
  reader: {fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 27},
  caption: {fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18},
  captionMedium: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 13,
    lineHeight: 18,
  },
  label: {fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 18},
  overline: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const PAGE_MARGIN = 20;
export const CARD_GAP = 12;
export const HEADER_GAP = 8;
export const SHEET_RADIUS = 32;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 200;
