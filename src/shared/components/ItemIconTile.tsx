import type { ReactElement } from 'react';

import type { Tone } from '../theme/colors';
import { IconTile } from './IconTile';
import { getItemIcon, type ItemDescription } from './itemIcons';

interface ItemIconTileProps {
  item: ItemDescription;
  tone?: Tone;
  size?: number;
}

export function ItemIconTile({ item, tone, size }: ItemIconTileProps): ReactElement {
  return (
    <IconTile icon={getItemIcon(item)} tone={tone ?? (item.isCase ? 'warning' : 'neutral')} size={size} />
  );
}
