import type { AccessibilityProps } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { AttachmentList } from '@/components/attachments/AttachmentList';
import { Text } from '@/components/ui';
import { DELETED_MESSAGE_TEXT } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';

import type { MessageActions } from '../MessageActions';
import { MessageBody } from './MessageBody';
import { ReactionBar } from './ReactionBar';
import { ReplySummary } from './ReplySummary';

interface SentMessageContentProps {
  message: Message;
  bodyProps: AccessibilityProps;
  showsReplySummary: boolean;
  unreadReplyCount: number;
  actions: MessageActions;
  onLongPress: () => void;
}

export function SentMessageContent({
  message,
  bodyProps,
  showsReplySummary,
  unreadReplyCount,
  actions,
  onLongPress,
}: SentMessageContentProps) {
  return (
    <>
      {message.deletedAt !== null && <Text color="secondary">{DELETED_MESSAGE_TEXT}</Text>}
      <MessageBody
        {...bodyProps}
        body={message.body}
        mentions={message.mentions}
        isEdited={message.editedAt !== null}
      />
      {message.attachments.length > 0 && (
        <AttachmentList attachments={message.attachments} onLongPress={onLongPress} />
      )}
      {/* Only a change animates, not the reactions with which a row is mounted or recycled. */}
      <LayoutAnimationConfig key={message.id} skipEntering>
        {message.reactions.length > 0 && <ReactionBar message={message} actions={actions} />}
      </LayoutAnimationConfig>
      {showsReplySummary && message.replyCount > 0 && (
        <ReplySummary root={message} unreadCount={unreadReplyCount} />
      )}
    </>
  );
}
