import { isOutboxEntry, type TimelineItem } from '@/services/messages/timelineRows';

import type { MessageActions, OverlayKind } from '../MessageActions';
import { DeleteMessageDialog } from './DeleteMessageDialog';
import { EmojiPickerSheet } from './EmojiPickerSheet';
import { MessageMenuSheet } from './MessageMenuSheet';
import { OutboxEntrySheet } from './OutboxEntrySheet';
import { ReactionsSheet } from './ReactionsSheet';

interface MessageOverlayProps {
  kind: OverlayKind;
  item: TimelineItem;
  isInThread: boolean;
  actions: MessageActions;
  onClose: () => void;
}

/** The one sheet or dialog that is open for a message. */
export function MessageOverlay({ kind, item, isInThread, actions, onClose }: MessageOverlayProps) {
  if (isOutboxEntry(item)) return <OutboxEntrySheet entry={item} onClose={onClose} />;

  switch (kind) {
    case 'menu':
      return (
        <MessageMenuSheet
          message={item}
          isInThread={isInThread}
          actions={actions}
          onClose={onClose}
        />
      );
    case 'emojiPicker':
      return (
        <EmojiPickerSheet
          onSelect={(emoji) => actions.toggleReaction(item, emoji)}
          onClose={onClose}
        />
      );
    case 'reactions':
      return <ReactionsSheet reactions={item.reactions} onClose={onClose} />;
    case 'deletion':
      return <DeleteMessageDialog message={item} onClose={onClose} />;
  }
}
