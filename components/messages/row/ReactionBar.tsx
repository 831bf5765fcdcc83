import type { PropsWithChildren } from 'react';
import { type PressableProps, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { formatReactorNames } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import { createStylesHook, extendTouchHeight, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { MessageActions } from '../MessageActions';

const CHIP_HEIGHT = 28;
const CHIP_ANIMATION = ZoomIn.duration(180);

interface ReactionBarProps {
  message: Message;
  actions: MessageActions;
}

export function ReactionBar({ message, actions }: ReactionBarProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const showReactors = () => actions.openOverlay('reactions', message);

  return (
    <View style={styles.bar}>
      {message.reactions.map((reaction) => {
        const { emoji, userIds } = reaction;
        const isOwn = userIds.includes(userId);
        return (
          <ReactionChip
            key={emoji}
            aria-label={`${emoji} ${formatReactorNames(reaction, userId)}`}
            isSelected={isOwn}
            onPress={
              actions.canModify ? () => actions.toggleReaction(message, emoji) : showReactors
            }
            onLongPress={showReactors}
          >
            <Animated.View key={userIds.length} entering={CHIP_ANIMATION}>
              <Text variant="footnote" weight="semibold" color={isOwn ? 'accent' : 'body'}>
                {emoji} {userIds.length}
              </Text>
            </Animated.View>
          </ReactionChip>
        );
      })}
      {actions.canModify && (
        <ReactionChip
          aria-label="Add reaction"
          onPress={() => actions.openOverlay('emojiPicker', message)}
        >
          <Icon name="smile" size={16} color="secondary" />
        </ReactionChip>
      )}
    </View>
  );
}

interface ReactionChipProps extends Omit<PressableProps, 'children' | 'style'>, PropsWithChildren {
  isSelected?: boolean;
}

function ReactionChip({ isSelected, children, ...pressableProps }: ReactionChipProps) {
  const styles = useStyles();
  return (
    <Touchable {...pressableProps} aria-selected={isSelected} style={styles.target}>
      <Animated.View
        entering={CHIP_ANIMATION}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        {children}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 3 },
  target: extendTouchHeight(CHIP_HEIGHT),
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
