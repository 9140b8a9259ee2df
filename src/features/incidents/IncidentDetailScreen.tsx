import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { Card } from '../../shared/components/Card';
import { Header } from '../../shared/components/Header';
import { RemovedScreen } from '../../shared/components/RemovedScreen';
import { Screen } from '../../shared/components/Screen';
import { Text } from '../../shared/components/Text';
import type { RootScreenProps } from '../../shared/routes';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';
import { IncidentLinks } from './IncidentLinks';
import { PhotoGrid } from './PhotoGrid';

export function IncidentDetailScreen({ route, navigation }: RootScreenProps<'IncidentDetail'>): ReactElement {
  const { incidentId } = route.params;
  const { t } = useTranslation(['incidents', 'common']);
  const session = useSession();
  const describeAuthor = useDescribeAuthor();
  const incident = useRecords((view) => view.getIncident(incidentId), [incidentId]);
  const goBack = (): void => navigation.goBack();

  if (!incident) return <RemovedScreen title={t('detail.title')} onBack={goBack} />;

  const photos = incident.photoIds.map((id) => ({
    id,
    isUploaded: incident.photoUris.some((uri) => uri.endsWith(`/${id}`)),
  }));
  const waitingCount = photos.filter(({ isUploaded }) => !isUploaded).length;
  return (
    <Screen
      header={
        <Header title={t('detail.title')} onBack={goBack}>
          <Text variant="title" color="onBrand" role="heading">
            {t(`common:incidentCategory.${incident.category}`)}
          </Text>
          <Text color="onBrand">{describeAuthor(incident.createdBy, incident.at)}</Text>
        </Header>
      }
      banner={<SyncBanner />}
      onRefresh={() => session.syncNow()}
    >
      <IncidentLinks incident={incident} />
      <Card>
        <Text variant="section" role="heading">
          {t('detail.whatHappened')}
        </Text>
        <Text selectable>{incident.description}</Text>
        {photos.length > 0 && <PhotoGrid photos={photos} />}
        {waitingCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={t('photos.waiting', { count: waitingCount })}
          />
        )}
      </Card>
    </Screen>
  );
}
