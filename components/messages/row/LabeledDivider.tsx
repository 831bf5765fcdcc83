import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, spacing } from '@/theme';

interface LabeledDividerProps {
  label: string;
  isAccented?: boolean;
}

export function LabeledDivider({ label, isAccented = false }: LabeledDividerProps) {
  const styles = useStyles();
  const lineStyle = [styles.line, isAccented && styles.accentedLine];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <Text variant="caption" weight="semibold" color={isAccented ? 'accent' : 'secondary'}>
        {label}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  accentedLine: { backgroundColor: colors.accent },
}));
