import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import type { CheckStage } from '../../shared/scanTypes';
import { spacing } from '../../shared/theme/tokens';
import { SyncPill } from '../../sync/components/SyncPill';
import { useStageProgress } from './useStageProgress';

interface CheckProgressProps {
  eventId: string;
  stage: CheckStage;
}

function CheckProgress({ eventId, stage }: CheckProgressProps): ReactElement {
  const { t } = useTranslation('materialCheck');
  const { doneCount, totalCount, ratio, summary } = useStageProgress(eventId, stage);
  return (
    <>
      <View style={styles.row}>
        <Text variant="body" color="onBrand">
          <Text variant="headline" color="onBrand" isTabular>
            {doneCount}/{totalCount}
          </Text>{' '}
          {t(`progressWord.${stage}`)}
        </Text>
        <SyncPill />
      </View>
      <ProgressBar progress={ratio} variant="onBrand" accessibilityLabel={summary} />
    </>
  );
}

interface CheckHeaderProps extends CheckProgressProps {
  title: string;
  isSearchOpen: boolean;
  onToggleSearch: () => void;
  onBack: () => void;
}

/** A scan renders only the progress. */
export function CheckHeader(props: CheckHeaderProps): ReactElement {
  const { isSearchOpen } = props;
  const { t } = useTranslation(['materialCheck', 'common']);
  const searchButton = (
    <IconButton
      icon={isSearchOpen ? 'magnify-close' : 'magnify'}
      variant="onBrand"
      accessibilityLabel={isSearchOpen ? t('search.close') : t('common:actions.search')}
      onPress={props.onToggleSearch}
    />
  );

  return (
    <Header title={props.title} onBack={props.onBack} right={searchButton}>
      <CheckProgress eventId={props.eventId} stage={props.stage} />
    </Header>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
