import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { RowGroup } from '../../shared/components/RowGroup';
import { useToast } from '../../shared/hooks/useToast';
import { useServices } from '../../shared/services/ServicesContext';

export function VenueCard({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation('agenda');
  const { system } = useServices();
  const showToast = useToast();
  const { venueName, lat, lng, referencePoint } = event;
  const address = event.address || venueName;
  const hasDestination = address !== '' || lat !== null;

  function openMaps(): Promise<void> {
    return system
      .openMaps({ address, lat, lng })
      .catch(() => showToast({ tone: 'danger', title: t('detail.mapsFailed') }));
  }

  return (
    <RowGroup>
      <ListRow
        left={<IconTile icon="map-marker-outline" />}
        title={venueName || t('detail.noVenue')}
        subtitle={event.address}
        subtitleLines={0}
        action={hasDestination ? { label: t('detail.openInMaps'), onPress: openMaps } : undefined}
      />
      {referencePoint !== '' && (
        <ListRow
          left={<IconTile icon="sign-direction" />}
          title={t('detail.referencePoint')}
          subtitle={referencePoint}
          subtitleLines={0}
        />
      )}
    </RowGroup>
  );
}
