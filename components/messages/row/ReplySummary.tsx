import { StyleSheet, View } from 'react-native';

import { Avatar, Chip, Text, Touchable } from '@/components/ui';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { formatLastReplyTime, formatReplyCount } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import { extendTouchHeight, spacing } from '@/theme';

const ROW_HEIGHT = 28;

interface ReplySummaryProps {
  root: Message;
  unreadCount: number;
}

export function ReplySummary({ root, unreadCount }: ReplySummaryProps) {
  const openThread = useOpenThread();
  return (
    <Touchable onPress={() => openThread(root)} style={styles.summary}>
      <View style={styles.avatars}>
        {root.recentRepliers.map((user) => (
          <Avatar key={user.id} user={user} size={22} />
        ))}
      </View>
      <Text variant="preview" weight="semibold" color="accent" style={styles.count}>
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
  summary: { ...extendTouchHeight(ROW_HEIGHT), flexDirection: 'row', alignItems: 'center', gap: 6 },
  avatars: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { flexShrink: 0 },
  time: { flexShrink: 1 },
});
