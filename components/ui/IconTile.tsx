import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

/** An icon on its tint: the picture of a channel, a request type or an empty state. */
export function IconTile({ icon, tone = 'accent', size = 40, shape = 'square' }: IconTileProps) {
  const { colors } = useTheme();
  const borderRadius = shape === 'circle' ? size / 2 : size / 4;
  const backgroundColor = colors[`${tone}Tint`];

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
