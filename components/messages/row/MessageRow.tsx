import { impactAsync } from 'expo-haptics';
import { memo } from 'react';
import { type AccessibilityProps, Keyboard, Pressable, View } from 'react-native';

import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { Text } from '@/components/ui';
import { formatDayLabel, formatReplyCount } from '@/services/messages/messageTexts';
import { isOutboxEntry, type TimelineRow } from '@/services/messages/timelineRows';
import { createStylesHook, spacing } from '@/theme';
import { formatTime } from '@/utils/dates';
import { logError } from '@/utils/logError';

import type { MessageActions } from '../MessageActions';
import { LabeledDivider } from './LabeledDivider';
import { OutboxEntryContent } from './OutboxEntryContent';
import { SentMessageContent } from './SentMessageContent';

const LONG_PRESS_DELAY_MS = 300;
const MENU_ACTIONS = [{ name: 'longpress', label: 'Message actions' }];

interface MessageRowProps extends Omit<TimelineRow, 'key'> {
  /** Whether the row is the root at the top of its own thread. */
  isThreadRoot: boolean;
  isHighlighted: boolean;
  unreadReplyCount: number;
  actions: MessageActions;
}

export const MessageRow = memo(function MessageRow({
  item,
  startsDay,
  startsGroup,
  isFirstUnread,
  isThreadRoot,
  isHighlighted,
  unreadReplyCount,
  actions,
}: MessageRowProps) {
  const styles = useStyles();

  function openMenu() {
    if (!isOutboxEntry(item) && item.deletedAt !== null) return;
    impactAsync().catch(logError);
    actions.openOverlay('menu', item);
  }

  // An accessible row would hide its links and buttons, so its texts carry the long-press action.
  const menuProps: AccessibilityProps = {
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: openMenu,
  };

  return (
    <>
      {(startsDay || isFirstUnread) && (
        <LabeledDivider
          label={startsDay ? formatDayLabel(item.sentAt) : undefined}
          precedesUnread={isFirstUnread}
        />
      )}
      <Pressable
        accessible={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPress={Keyboard.dismiss}
        onLongPress={openMenu}
        style={[styles.row, startsGroup && styles.groupStart, isHighlighted && styles.highlighted]}
      >
        <View style={styles.avatar}>{startsGroup && <ProfileAvatar user={item.author} />}</View>
        <View style={styles.content}>
          {startsGroup && (
            <View accessible {...menuProps} style={styles.heading}>
              <Text variant="headline" numberOfLines={1} style={styles.authorName}>
                {item.author.displayName}
              </Text>
              <Text variant="caption" color="secondary" style={styles.time}>
                {formatTime(item.sentAt)}
              </Text>
            </View>
          )}
          {isOutboxEntry(item) ? (
            <OutboxEntryContent entry={item} bodyProps={menuProps} onOptionsPress={openMenu} />
          ) : (
            <SentMessageContent
              message={item}
              bodyProps={menuProps}
              showsReplySummary={!isThreadRoot}
              unreadReplyCount={unreadReplyCount}
              actions={actions}
              onLongPress={openMenu}
            />
          )}
        </View>
      </Pressable>
      {isThreadRoot && !isOutboxEntry(item) && (
        <LabeledDivider label={formatReplyCount(item.replyCount)} />
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 3, paddingHorizontal: spacing.lg },
  groupStart: { marginTop: spacing.xs, paddingTop: 6 },
  highlighted: { backgroundColor: colors.warningTint },
  avatar: { width: 40 },
  content: { flex: 1, gap: 3 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  authorName: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
