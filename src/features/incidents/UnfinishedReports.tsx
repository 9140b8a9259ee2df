import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { useSession } from '../../sync/SessionContext';
import { defineDraft, listDrafts } from './drafts';

const MAX_EXCERPT_LENGTH = 60;

/** Links to the drafts that an earlier launch left behind. */
export function UnfinishedReports(): ReactElement {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const session = useSession();
  // Drafts change only while the form covers this screen.
  const drafts = useIsFocused() ? listDrafts(session) : [];

  return (
    <>
      {drafts.map(({ origin, description }) => (
        <Banner
          key={defineDraft(origin).key}
          tone="info"
          icon="history"
          title={t('list.unfinished')}
          message={
            description.length > MAX_EXCERPT_LENGTH
              ? `${description.slice(0, MAX_EXCERPT_LENGTH)}…`
              : description
          }
          onPress={() => navigation.navigate('NewIncident', origin)}
        />
      ))}
    </>
  );
}
