import type { ReactElement } from 'react';

import { useFormat } from '../i18n/useFormat';
import { Header } from './Header';
import { Text } from './Text';

interface EventHeaderProps {
  title: string;
  event: { name: string; startAt: string; endAt: string };
  onBack: () => void;
}

export function EventHeader({ title, event, onBack }: EventHeaderProps): ReactElement {
  const { formatDateTimeRange } = useFormat();
  return (
    <Header title={title} onBack={onBack}>
      <Text variant="title" color="onBrand" role="heading" numberOfLines={3}>
        {event.name}
      </Text>
      <Text color="onBrand">{formatDateTimeRange(event.startAt, event.endAt)}</Text>
    </Header>
  );
}
