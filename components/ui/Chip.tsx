import { StyleSheet, View } from 'react-native';

import { radii, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingVertical: 3, paddingHorizontal: 9, borderRadius: radii.round },
});
