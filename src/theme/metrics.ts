import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const CARD_PADDING = 14;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 60;

/** Limits on the system's text size. */
export const FONT_SCALE_LIMITS = {
  content: 2,
  /** Large text and identifiers, so that a long Greek word or a MARK still fits a line. */
  headline: 1.6,
  /** Bars that grow with their text, at the cost of the content's room. */
  actionBar: 1.5,
  /** Bars of a fixed height or width. */
  fixedBar: 1.2,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 25, 35, 0.06)',
  floating: '0 6px 18px rgba(15, 25, 35, 0.18)',
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
