import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

/** Each tone has its own shape, so that colour is never the only signal. */
export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle',
  warning: 'alert',
  info: 'information',
  danger: 'alert-octagon',
  neutral: 'information-outline',
};
