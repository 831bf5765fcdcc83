import { useWindowDimensions, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { hasReacted } from '@/services/messages/reactions';
import type { Message } from '@/services/messages/types';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '🎉', '👀', '✅'];
// A narrower screen has room for one circle fewer.
const FULL_ROW_MIN_WIDTH = 360;

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onMorePress: () => void;
}

export function QuickReactions({ message, onSelect, onMorePress }: QuickReactionsProps) {
  const styles = useStyles();
  const { userId } = useSession();
  const { width } = useWindowDimensions();
  const emojis = width < FULL_ROW_MIN_WIDTH ? QUICK_EMOJIS.slice(0, -1) : QUICK_EMOJIS;

  return (
    <View style={styles.row}>
      {emojis.map((emoji) => {
        const isSelected = hasReacted(message, emoji, userId);
        return (
          <Touchable
            key={emoji}
            aria-label={`React with ${emoji}`}
            aria-selected={isSelected}
            onPress={() => onSelect(emoji)}
            style={[styles.circle, isSelected && styles.selectedCircle]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
      <IconButton
        icon="plus"
        label="More reactions"
        iconSize={20}
        background="fill"
        onPress={onMorePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  selectedCircle: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  emoji: { fontSize: 22, lineHeight: 28 },
}));
