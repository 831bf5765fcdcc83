import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

const HEADING_VARIANTS: TextVariant[] = ['largeTitle', 'title', 'headline'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** The default keeps a right-to-left name beside its avatar; `auto` follows the text's script. */
  align?: 'auto' | 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  weight,
  align = 'left',
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const defaultColor = HEADING_VARIANTS.includes(variant) ? 'heading' : 'body';

  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
