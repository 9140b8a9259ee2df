import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Incident } from '../../domain/records';
import { IconTile } from '../../shared/components/IconTile';
import { ListRow } from '../../shared/components/ListRow';
import { joinLines, joinParts } from '../../shared/utils/joinText';
import { useRecords } from '../../sync/hooks';
import { useDescribeAuthor } from '../../sync/useDescribeAuthor';
import { CATEGORY_APPEARANCES } from './categories';

export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const { id, itemId, category, description, createdBy, at } = incident;
  const { t } = useTranslation(['incidents', 'common']);
  const navigation = useNavigation();
  const describeAuthor = useDescribeAuthor();
  const item = useRecords((view) => (itemId === null ? undefined : view.getItem(itemId)), [itemId]);

  return (
    <ListRow
      left={<IconTile {...CATEGORY_APPEARANCES[category]} />}
      title={joinParts([t(`common:incidentCategory.${category}`), item?.name ?? t('noItem')])}
      subtitle={joinLines([describeAuthor(createdBy, at), description])}
      subtitleLines={3}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: id })}
    />
  );
}
