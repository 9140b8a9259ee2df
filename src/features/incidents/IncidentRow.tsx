import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Incident } from '../../domain/records';
import { joinLines } from '../../scanner/check/checkText';
import { Chip } from '../../shared/components/Chip';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { useRecords } from '../../sync/hooks';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';
import { CATEGORY_APPEARANCES } from './categories';

export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const { id, itemId, category, description, createdBy, at } = incident;
  const { t } = useTranslation(['incidents', 'common']);
  const navigation = useNavigation();
  const describeAuthor = useDescribeAuthor();
  const item = useRecords((view) => (itemId === null ? undefined : view.getItem(itemId)), [itemId]);
  const appearance = CATEGORY_APPEARANCES[category];

  return (
    <ListRow
      left={<IconTile {...appearance} />}
      title={item?.name ?? t('noItem')}
      subtitle={joinLines([describeAuthor(createdBy, at), description])}
      subtitleLines={3}
      right={<Chip tone={appearance.tone} label={t(`common:incidentCategory.${category}`)} />}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: id })}
    />
  );
}
