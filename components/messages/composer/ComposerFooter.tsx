import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LeaveNotice } from '@/components/absences/LeaveNotice';
import { Notice, ScreenFooter } from '@/components/ui';
import type { Conversation } from '@/services/conversations/types';
import { formatConversationName, getReadOnlyReason } from '@/services/messages/messageTexts';
import { getTimelineId, type Message, type Timeline } from '@/services/messages/types';
import { spacing } from '@/theme';

import { MessageComposer } from './MessageComposer';
import { MessageEditor } from './MessageEditor';
import { TypingIndicator } from './TypingIndicator';

interface ComposerFooterProps {
  conversation: Conversation;
  timeline: Timeline;
  editedMessage: Message | null;
  onEditEnd: () => void;
  onSend: () => void;
}

/** Shows the composer, the editor of a sent message, or why the user cannot write. */
export function ComposerFooter({
  conversation,
  timeline,
  editedMessage,
  onEditEnd,
  onSend,
}: ComposerFooterProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const isThread = timeline.threadRootId !== null;
  const readOnlyReason = getReadOnlyReason(conversation, { isThread });
  const placeholder = isThread
    ? 'Reply in thread'
    : `Message ${formatConversationName(conversation)}`;

  if (readOnlyReason !== null && !editedMessage) {
    return (
      <ScreenFooter>
        <Notice icon="lock" tone="secondary" message={readOnlyReason} />
      </ScreenFooter>
    );
  }
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <TypingIndicator timelineId={getTimelineId(timeline)} />
      {conversation.otherUser && <LeaveNotice recipient={conversation.otherUser} />}
      {editedMessage && (
        <MessageEditor key={editedMessage.id} message={editedMessage} onClose={onEditEnd} />
      )}
      {/* The composer stays mounted during an edit, so that it keeps its picked files. */}
      <View style={editedMessage && styles.hidden}>
        <MessageComposer timeline={timeline} placeholder={placeholder} onSend={onSend} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md },
  hidden: { display: 'none' },
});
