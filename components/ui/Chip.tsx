import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
  /** Fits the chip into a line of text, and leaves most of that line to the text. */
  isInline?: boolean;
}

export function Chip({ label, tone, isInline = false }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.chip, isInline && styles.inline, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingVertical: 3, paddingHorizontal: 9, borderRadius: radii.round },
  inline: { maxWidth: 140, paddingVertical: 1, paddingHorizontal: 8 },
});
