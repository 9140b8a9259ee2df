export type Tone = 'success' | 'warning' | 'info' | 'danger' | 'neutral';

/** The colours that text and icons may take. */
export type ForegroundColor =
  Tone | 'text' | 'textSecondary' | 'primary' | 'onPrimary' | 'onBrand' | 'onTone';

export interface Colors extends Record<ForegroundColor, string> {
  /** The brand gradient's stops, from top left to bottom right. */
  gradient: readonly [string, string, string, string];
  /** The background on which each tone's foreground colour is legible. */
  tints: Record<Tone, string>;
  page: string;
  card: string;
  tile: string;
  divider: string;
  inputBorder: string;
  accent: string;
  brandScrim: string;
  brandOutline: string;
  backdrop: string;
  cameraBackground: string;
  cameraFrame: string;
}

const constantColors = {
  onBrand: '#FFFFFF',
  inputBorder: '#8A929C',
  accent: '#D9873E',
  brandScrim: 'rgba(0, 0, 0, 0.24)',
  brandOutline: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(5, 12, 9, 0.6)',
  cameraBackground: '#141917',
  cameraFrame: '#5FD6A5',
};

export const lightColors: Colors = {
  ...constantColors,
  gradient: ['#0A5A40', '#11734F', '#3F7A48', '#9C6A22'],
  primary: '#11734F',
  onPrimary: '#FFFFFF',
  page: '#F4F3F0',
  card: '#FFFFFF',
  tile: '#F1EFEC',
  divider: '#E5E3DF',
  text: '#111827',
  textSecondary: '#55606E',
  success: '#11734F',
  warning: '#8F5210',
  info: '#1C6690',
  danger: '#B42318',
  neutral: '#55606E',
  onTone: '#FFFFFF',
  tints: { success: '#E1F4EA', warning: '#FCEFD9', info: '#E1F0F9', danger: '#FDE6E3', neutral: '#E6E4DF' },
};

export const darkColors: Colors = {
  ...constantColors,
  gradient: ['#083526', '#0B4833', '#274D2E', '#624315'],
  primary: '#4CCB98',
  onPrimary: '#05281B',
  page: '#0F1412',
  card: '#1A211E',
  tile: '#252E2A',
  divider: '#2D3733',
  text: '#F1F4F2',
  textSecondary: '#A5B1AB',
  success: '#5FD6A5',
  warning: '#F0B667',
  info: '#7CC4EE',
  danger: '#FF9B90',
  neutral: '#A5B1AB',
  onTone: '#0F1412',
  tints: { success: '#15362A', warning: '#3A2B14', info: '#15303F', danger: '#431D19', neutral: '#2D3733' },
};
