import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { hasReacted } from '@/services/messages/reactions';
import type { Message } from '@/services/messages/types';

import { EmojiButton } from './EmojiButton';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '🎉', '👀', '✅'];
// A narrower screen has room for one circle fewer.
const FULL_ROW_MIN_WIDTH = 360;

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onMorePress: () => void;
}

export function QuickReactions({ message, onSelect, onMorePress }: QuickReactionsProps) {
  const { userId } = useSession();
  const { width } = useWindowDimensions();
  const emojis = width < FULL_ROW_MIN_WIDTH ? QUICK_EMOJIS.slice(0, -1) : QUICK_EMOJIS;

  return (
    <View style={styles.row}>
      {emojis.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={`React with ${emoji}`}
          isSelected={hasReacted(message, emoji, userId)}
          onPress={() => onSelect(emoji)}
        />
      ))}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
