import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../domain/records';
import { Avatar } from '../../shared/components/Avatar';
import { Card } from '../../shared/components/Card';
import { Chip } from '../../shared/components/Chip';
import { Text } from '../../shared/components/Text';
import { spacing } from '../../shared/theme/tokens';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size={64} />
      <View style={styles.texts}>
        <Text variant="section">{user.name}</Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <View style={styles.role}>
          <Chip label={t(`role.${user.role}`)} tone="success" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  role: { flexDirection: 'row', marginTop: spacing.sm },
});
