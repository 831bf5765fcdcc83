import type { TimelineItem } from '@/services/messages/timelineRows';
import type { Message } from '@/services/messages/types';

export type OverlayKind = 'menu' | 'emojiPicker' | 'reactions' | 'deletion';

/** What a message row can start. Its identity is stable, so that memoized rows do not re-render. */
export interface MessageActions {
  /** False in an archived channel, where no message or reaction can change. */
  canModify: boolean;
  openOverlay(kind: OverlayKind, item: TimelineItem): void;
  startEditing(message: Message): void;
  toggleReaction(message: Message, emoji: string): void;
}
