import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';

interface LabeledDividerProps {
  label?: string;
  precedesUnread?: boolean;
}

export function LabeledDivider({ label, precedesUnread = false }: LabeledDividerProps) {
  const styles = useStyles();
  const lineStyle = [styles.line, precedesUnread && styles.accentedLine];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      {label !== undefined && (
        <Text variant="caption" weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      {precedesUnread && (
        <Text variant="caption" weight="semibold" color="accent">
          New
        </Text>
      )}
      <View style={lineStyle} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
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
