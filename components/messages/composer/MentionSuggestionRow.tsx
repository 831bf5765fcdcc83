import { StyleSheet } from 'react-native';

import { AbsenceBadge } from '@/components/absences/AbsenceBadge';
import { Avatar, Text, Touchable } from '@/components/ui';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import type { Colleague } from '@/services/api/types';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export function MentionSuggestionRow({ user, onPress }: { user: Colleague; onPress: () => void }) {
  const status = useAbsenceStatus(user.id);
  const label = `Mention ${user.displayName}`;

  return (
    <Touchable
      aria-label={status ? `${label}, ${status.label}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar user={user} size={28} />
      <Text variant="preview" weight="semibold" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      <AbsenceBadge status={status} />
      <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.jobTitle}>
        {user.jobTitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
  jobTitle: { flex: 1 },
});
