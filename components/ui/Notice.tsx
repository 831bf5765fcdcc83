import { StyleSheet, View } from 'react-native';

import { radii, rowPadding, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
}

/** A tinted message within a screen's content, such as a warning or a failed submit. */
export function Notice({ message, tone, icon = 'alert-circle' }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...rowPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
  },
  message: { flex: 1, fontSize: 14, lineHeight: 20 },
});
