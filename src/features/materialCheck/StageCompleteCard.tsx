import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../shared/components/Icon';
import { LinkButton } from '../../shared/components/LinkButton';
import { Text } from '../../shared/components/Text';
import type { CheckStage } from '../../shared/scanTypes';
import { createStyles } from '../../shared/theme/createStyles';
import { radius, spacing } from '../../shared/theme/tokens';
import { PopIn } from './PopIn';

const NEXT_STAGES = { pick: 'load', load: 'return', return: null } as const;

interface StageCompleteCardProps {
  stage: CheckStage;
  onSelectStage: (stage: CheckStage) => void;
}

export function StageCompleteCard({ stage, onSelectStage }: StageCompleteCardProps): ReactElement {
  const { t } = useTranslation(['materialCheck', 'common']);
  const styles = useStyles();
  const nextStage = NEXT_STAGES[stage];
  return (
    <View style={styles.card}>
      <PopIn>
        <Icon name="check-decagram" size={40} color="success" />
      </PopIn>
      <View style={styles.texts}>
        <Text variant="section" color="success">
          {t(`complete.${stage}`)}
        </Text>
        {nextStage && (
          <View style={styles.link}>
            <LinkButton
              icon="arrow-right"
              color="success"
              label={t('complete.nextStage', { stage: t(`common:checkStage.${nextStage}`) })}
              onPress={() => onSelectStage(nextStage)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tints.success,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  // The link's touch target is taller than its text.
  link: { marginTop: -spacing.xs, marginBottom: -spacing.md },
}));
