import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { formatReactorNames } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { logError } from '@/utils/logError';

import type { MessageActions } from '../MessageActions';

// Extends a chip of 28 dp to a 44 dp touch target.
const CHIP_HIT_SLOP = { top: 8, bottom: 8 };

interface ReactionBarProps {
  message: Message;
  actions: MessageActions;
}

export function ReactionBar({ message, actions }: ReactionBarProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const showReactors = () => actions.openOverlay('reactions', message);

  function toggleReaction(emoji: string) {
    selectionAsync().catch(logError);
    actions.toggleReaction(message, emoji);
  }

  return (
    <View style={styles.bar}>
      {message.reactions.map((reaction) => {
        const isOwn = reaction.userIds.includes(userId);
        return (
          <Touchable
            key={reaction.emoji}
            aria-label={`${reaction.emoji} ${formatReactorNames(reaction, userId)}`}
            aria-selected={isOwn}
            hitSlop={CHIP_HIT_SLOP}
            onPress={actions.canModify ? () => toggleReaction(reaction.emoji) : showReactors}
            onLongPress={showReactors}
            style={[styles.chip, isOwn && styles.ownChip]}
          >
            <Text variant="footnote" weight="semibold" color={isOwn ? 'accent' : 'body'}>
              {reaction.emoji} {reaction.userIds.length}
            </Text>
          </Touchable>
        );
      })}
      {actions.canModify && (
        <Touchable
          aria-label="Add reaction"
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => actions.openOverlay('emojiPicker', message)}
          style={styles.chip}
        >
          <Icon name="smile" size={16} color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 3 },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  ownChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
