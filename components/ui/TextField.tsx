import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, rowPadding } from '@/theme';

import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="footnote" weight="medium" color="secondary">
        {label}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="footnote" weight="medium" color="danger">
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    ...rowPadding,
    minHeight: 50,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  multilineInput: { minHeight: 88, maxHeight: 132, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.danger },
}));
