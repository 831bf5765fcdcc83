import { StyleSheet, View } from 'react-native';

import { Avatar, Chip, Text, Touchable } from '@/components/ui';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { formatLastReplyTime, formatReplyCount } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import { spacing } from '@/theme';

// Extends the row of 28 dp to a 44 dp touch target.
const HIT_SLOP = { top: 8, bottom: 8 };

interface ReplySummaryProps {
  root: Message;
  unreadCount: number;
}

export function ReplySummary({ root, unreadCount }: ReplySummaryProps) {
  const openThread = useOpenThread();
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={() => openThread(root)} style={styles.summary}>
      <View style={styles.avatars}>
        {root.recentRepliers.map((user) => (
          <Avatar key={user.id} user={user} size={22} />
        ))}
      </View>
      <Text variant="preview" weight="semibold" color="accent">
        {formatReplyCount(root.replyCount)}
      </Text>
      {unreadCount > 0 && <Chip label={`${unreadCount} new`} tone="accent" />}
      {unreadCount === 0 && root.lastReplyAt !== null && (
        <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.time}>
          {formatLastReplyTime(root.lastReplyAt)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 6 },
  avatars: { flexDirection: 'row', gap: spacing.xs },
  time: { flexShrink: 1 },
});
