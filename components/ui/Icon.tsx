import Feather from '@expo/vector-icons/Feather';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'body' }: IconProps) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
