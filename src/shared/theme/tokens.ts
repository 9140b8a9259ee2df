import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { header: 32, sheet: 24, card: 20, control: 14, tile: 12, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, row: 60, fab: 56 } as const;

/** Each weight is its own family, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  headline: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.1 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text scale for labels in controls of fixed width, such as tabs and calendar days. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
