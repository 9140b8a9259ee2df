import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Progress } from '../../domain/progress';
import { Header } from '../../shared/components/Header';
import { IconButton } from '../../shared/components/IconButton';
import { ProgressBar } from '../../shared/components/ProgressBar';
import { Text } from '../../shared/components/Text';
import type { CheckStage } from '../../shared/scanTypes';
import { spacing } from '../../shared/theme/tokens';
import { SyncPill } from '../../sync/components/SyncPill';

interface CheckHeaderProps {
  title: string;
  stage: CheckStage;
  progress: Progress;
  /** `progress` from 0 to 1. */
  ratio: number;
  isSearchOpen: boolean;
  onToggleSearch: () => void;
  onBack: () => void;
}

export function CheckHeader(props: CheckHeaderProps): ReactElement {
  const { stage, progress, isSearchOpen } = props;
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
      <View style={styles.row}>
        <Text variant="body" color="onBrand">
          <Text variant="headline" color="onBrand" isTabular>
            {progress.doneCount}/{progress.totalCount}
          </Text>{' '}
          {t(`progressWord.${stage}`)}
        </Text>
        <SyncPill />
      </View>
      <ProgressBar
        progress={props.ratio}
        variant="onBrand"
        accessibilityLabel={t(`progress.${stage}`, { ...progress })}
      />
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
