import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbsenceBadge } from '@/components/absences/AbsenceBadge';
import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { Chip, CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAbsenceStatus } from '@/hooks/absences/useAbsenceStatus';
import { useDraft } from '@/hooks/messages/useDraft';
import { describeLastActivity } from '@/services/conversations/describeConversation';
import type { Conversation } from '@/services/conversations/types';
import { spacing } from '@/theme';
import { collapseWhitespace } from '@/utils/text';

import { ConversationAvatar } from './ConversationAvatar';

interface ConversationRowProps {
  conversation: Conversation;
  timeLabel: string;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  timeLabel,
}: ConversationRowProps) {
  const { id, title, otherUser, isArchived, unreadCount, unreadReplyCount } = conversation;
  const navigation = useNavigation();
  const { userId } = useSession();
  const draft = useDraft(id);
  const absenceStatus = useAbsenceStatus(otherUser?.id);

  const isMuted = conversation.notificationLevel === 'none';
  const isHighlighted = unreadCount > 0 && !isMuted;
  const statusColor = isHighlighted ? 'accent' : 'secondary';
  const preview = collapseWhitespace(draft || describeLastActivity(conversation, userId));
  const labelParts = [
    title,
    absenceStatus?.label,
    unreadCount > 0 && `${unreadCount} unread`,
    unreadReplyCount > 0 && `${unreadReplyCount} in threads`,
    isMuted && 'muted',
    isArchived && 'archived',
    draft ? `Draft: ${preview}` : preview,
    timeLabel,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      {otherUser ? (
        <ProfileAvatar user={otherUser} size={48} isInsideButton />
      ) : (
        <ConversationAvatar conversation={conversation} size={48} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <AbsenceBadge status={absenceStatus} />
          {isMuted && <Icon name="bell-off" size={14} color="secondary" />}
          {isArchived && <Chip label="Archived" tone="secondary" />}
          <Text
            variant="footnote"
            weight={isHighlighted ? 'medium' : 'regular'}
            color={statusColor}
            style={styles.time}
          >
            {timeLabel}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="preview"
            color={isHighlighted ? 'body' : 'secondary'}
            numberOfLines={1}
            style={styles.preview}
          >
            {draft !== '' && (
              <Text variant="preview" color="danger">
                {'Draft: '}
              </Text>
            )}
            {preview}
          </Text>
          {unreadReplyCount > 0 && <Icon name="corner-down-right" size={16} color={statusColor} />}
          <CountBadge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  time: { marginLeft: 'auto', flexShrink: 0 },
  preview: { flex: 1 },
});
