import type { ComponentPropsWithRef } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createStylesHook, typography, useTheme } from '@/theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** An input in the theme's font and colors, with no frame of its own. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.body,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
