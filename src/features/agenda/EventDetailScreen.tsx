import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canMarkAttendance } from '../../domain/attendance';
import { Button } from '../../shared/components/Button';
import { EventHeader } from '../../shared/components/EventHeader';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords, useUser } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { CrewCard } from './CrewCard';
import { styles } from './EventDetailScreen.styles';
import { MaterialCard } from './MaterialCard';
import { VenueCard } from './VenueCard';

export function EventDetailScreen({ route, navigation }: RootScreenProps<'EventDetail'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation('agenda');
  const session = useSession();
  const user = useUser();
  const event = useRecords((view) => view.getEvent(eventId), [eventId]);
  const goBack = (): void => navigation.goBack();

  if (!event) return <RemovedScreen title={t('detail.title')} onBack={goBack} />;

  return (
    <Screen
      header={<EventHeader title={t('detail.title')} event={event} onBack={goBack} />}
      banner={<SyncBanner />}
      onRefresh={() => session.syncNow()}
    >
      <MaterialCard
        event={event}
        onOpenCheck={(stage) => navigation.navigate('MaterialCheck', { eventId, stage })}
      />
      <VenueCard event={event} />
      <CrewCard event={event} />
      <View style={styles.actions}>
        {canMarkAttendance(event, user) && (
          <Button
            isFlexible
            variant="secondary"
            icon="clipboard-check-outline"
            label={t('detail.attendance')}
            onPress={() => navigation.navigate('Attendance', { eventId })}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="alert-outline"
          label={t('detail.reportIncident')}
          onPress={() => navigation.navigate('NewIncident', { eventId })}
        />
      </View>
    </Screen>
  );
}
