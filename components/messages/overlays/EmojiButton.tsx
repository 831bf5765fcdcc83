import { Text, Touchable } from '@/components/ui';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '@/theme';

interface EmojiButtonProps {
  emoji: string;
  /** What a screen reader announces. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function EmojiButton({ emoji, label, isSelected, onPress }: EmojiButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.circle, isSelected && styles.selectedCircle]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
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
