import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MaintenanceOrder } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useFormat } from '../../shared/i18n/useFormat';
import { useRecords } from '../../sync/hooks';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';

export function OrderRow({ order: { incidentId, openedAt } }: { order: MaintenanceOrder }): ReactElement {
  const { t } = useTranslation('maintenance');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const describeAuthor = useDescribeAuthor();
  const incident = useRecords((view) => incidentId && view.getIncident(incidentId), [incidentId]);
  const icon = <IconTile icon="wrench-outline" tone="warning" />;

  if (!incident) return <ListRow left={icon} title={t('noIncident')} subtitle={formatDateTime(openedAt)} />;
  return (
    <ListRow
      left={icon}
      title={incident.description}
      subtitle={describeAuthor(incident.createdBy, openedAt)}
      hasChevron
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    />
  );
}
