import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../shared/components/Banner';
import { Card } from '../../shared/components/Card';
import { LinkButton } from '../../shared/components/LinkButton';
import { Text } from '../../shared/components/Text';
import { useFormat } from '../../shared/i18n/useFormat';
import { spacing } from '../../shared/theme/tokens';
import { joinParts } from '../../shared/utils/joinText';
import type { AttentionEntry } from '../../store/outbox';
import { useRecords } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { summarizeEntry } from './summarizeEntry';

export function AttentionCard({ entry }: { entry: AttentionEntry }): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const session = useSession();
  const { action, names, jobName, enteredText } = useRecords((view) => summarizeEntry(entry, view), [entry]);
  const title = t(`attention.action.${action}`);
  const [name = '', ...otherNames] = names;
  const namesText =
    otherNames.length > 0 ? t('attention.moreItems', { name, count: otherNames.length }) : name;
  const subject = joinParts([namesText, jobName]);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="section">{title}</Text>
          <Text variant="secondary">{format.formatDateTime(entry.createdAt)}</Text>
        </View>
        <LinkButton
          label={t('attention.dismiss')}
          accessibilityLabel={t('attention.dismissLabel', { action: title })}
          onPress={() => session.dismissAttentionEntry(entry.id)}
        />
      </View>
      {subject ? <Text>{subject}</Text> : null}
      {enteredText ? (
        <Text variant="secondary" selectable>
          {enteredText}
        </Text>
      ) : null}
      <Banner tone="danger" icon="alert-circle-outline" title={t(`attention.reason.${entry.reason}`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
