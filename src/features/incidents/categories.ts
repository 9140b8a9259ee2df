import type { IncidentCategory } from '../../domain/records';
import type { IconName } from '../../shared/components/Icon';
import type { Tone } from '../../shared/theme/colors';

export const CATEGORIES: readonly IncidentCategory[] = ['damage', 'loss', 'safety', 'other'];

export const CATEGORY_APPEARANCES: Record<IncidentCategory, { icon: IconName; tone: Tone }> = {
  damage: { icon: 'alert-outline', tone: 'warning' },
  loss: { icon: 'help-circle-outline', tone: 'info' },
  safety: { icon: 'shield-alert-outline', tone: 'danger' },
  other: { icon: 'note-text-outline', tone: 'neutral' },
};
