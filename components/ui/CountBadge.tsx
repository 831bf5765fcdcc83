import { View } from 'react-native';

import { createStylesHook, radii } from '@/theme';

import { Text } from './Text';

export function CountBadge({ count, isMuted = false }: { count: number; isMuted?: boolean }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isMuted && styles.mutedBadge]}>
      <Text variant="caption" weight="semibold" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  mutedBadge: { backgroundColor: colors.secondary },
}));
