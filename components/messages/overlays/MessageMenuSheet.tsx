import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useCopyText } from '@/hooks/messages/useCopyText';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import type { Message } from '@/services/messages/types';

import type { MessageActions } from '../MessageActions';
import { QuickReactions } from './QuickReactions';

interface MessageMenuSheetProps {
  message: Message;
  isInThread: boolean;
  actions: MessageActions;
  onClose: () => void;
}

export function MessageMenuSheet({ message, isInThread, actions, onClose }: MessageMenuSheetProps) {
  const { userId } = useSession();
  const openThread = useOpenThread();
  const copyText = useCopyText();
  const canEdit = actions.canModify && message.authorId === userId;

  function closeAfter(action: () => void) {
    action();
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      {actions.canModify && (
        <QuickReactions
          message={message}
          onSelect={(emoji) => closeAfter(() => actions.toggleReaction(message, emoji))}
          onMorePress={() => actions.openOverlay('emojiPicker', message)}
        />
      )}
      <RowGroup>
        {actions.canModify && !isInThread && (
          <ListRow
            icon="corner-down-right"
            title="Reply in thread"
            onPress={() => closeAfter(() => openThread(message))}
          />
        )}
        {message.body !== '' && (
          <ListRow
            icon="copy"
            title="Copy text"
            onPress={() => closeAfter(() => copyText.mutate(message.body))}
          />
        )}
        {message.reactions.length > 0 && (
          <ListRow
            icon="smile"
            title="See who reacted"
            onPress={() => actions.openOverlay('reactions', message)}
          />
        )}
        {canEdit && (
          <ListRow
            icon="edit-2"
            title="Edit"
            onPress={() => closeAfter(() => actions.startEditing(message))}
          />
        )}
      </RowGroup>
      {canEdit && (
        <RowGroup>
          <ListRow
            icon="trash-2"
            color="danger"
            title="Delete"
            onPress={() => actions.openOverlay('deletion', message)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
