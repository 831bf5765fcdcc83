import Animated, { FadeIn } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { createStylesHook, radii, spacing } from '@/theme';

export function JumpToLatestButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.button}>
      <IconButton icon="arrow-down" label="Jump to latest" iconSize={20} onPress={onPress} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: 14,
    bottom: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
