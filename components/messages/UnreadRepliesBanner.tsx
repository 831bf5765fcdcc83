import { useState } from 'react';

import {
  Avatar,
  CountBadge,
  Icon,
  ListRow,
  RowGroup,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useUnreadThreads } from '@/hooks/messages/useUnreadThreads';
import type { Conversation } from '@/services/conversations/types';
import { summarizeMessage } from '@/services/messages/messageTexts';
import type { UnreadThread } from '@/services/messages/types';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

/** Leads to the threads with unread replies, whose roots may be far back in the history. */
export function UnreadRepliesBanner({ conversation }: { conversation: Conversation }) {
  const styles = useStyles();
  const openThread = useOpenThread();
  const threads = useUnreadThreads(conversation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstThread] = threads;

  function selectThread({ root }: UnreadThread) {
    setIsSheetOpen(false);
    openThread(root);
  }

  if (!firstThread) return null;
  const replyCountText = formatCount(conversation.unreadReplyCount, 'new reply', 'new replies');
  return (
    <>
      <Touchable
        onPress={() => (threads.length === 1 ? selectThread(firstThread) : setIsSheetOpen(true))}
        style={styles.banner}
      >
        <Icon name="corner-down-right" size={16} color="accent" />
        <Text variant="footnote" weight="semibold" color="accent" style={styles.label}>
          {replyCountText} in {formatCount(threads.length, 'thread')}
        </Text>
        <Icon name="chevron-right" size={18} color="accent" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title="New replies" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {threads.map((thread) => (
              <ListRow
                key={thread.root.id}
                leading={<Avatar user={thread.root.author} />}
                title={summarizeMessage(thread.root)}
                subtitle={thread.root.author.displayName}
                trailing={<CountBadge count={thread.unreadCount} />}
                onPress={() => selectThread(thread)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accentTint,
  },
  label: { flex: 1 },
}));
