import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { applySkinTone, type Emoji } from '@/services/messages/emojis';
import { spacing } from '@/theme';

const CELL_SIZE = 48;

interface EmojiGridProps {
  emojis: Emoji[];
  skinToneModifier: string;
  onSelect: (emoji: string) => void;
}

export function EmojiGrid({ emojis, skinToneModifier, onSelect }: EmojiGridProps) {
  const { width } = useWindowDimensions();

  function renderCell({ item }: { item: Emoji }) {
    const emoji = applySkinTone(item.emoji, skinToneModifier);
    return (
      <Touchable aria-label={item.description} onPress={() => onSelect(emoji)} style={styles.cell}>
        <Text allowFontScaling={false} style={styles.emoji}>
          {emoji}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlashList
      data={emojis}
      numColumns={Math.floor((width - 2 * spacing.sm) / CELL_SIZE)}
      renderItem={renderCell}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  emoji: { fontSize: 28, lineHeight: 36 },
});
