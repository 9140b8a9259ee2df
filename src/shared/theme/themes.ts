import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string; bar: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 4px 14px rgba(17, 24, 39, 0.06)',
    raised: '0 4px 12px rgba(10, 60, 42, 0.24)',
    bar: '0 -3px 14px rgba(17, 24, 39, 0.1)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.16)',
    raised: '0 4px 12px rgba(0, 0, 0, 0.45)',
    bar: '0 -3px 14px rgba(0, 0, 0, 0.4)',
  },
};
