import { StyleSheet, View } from 'react-native';

import { FieldError, Text, TextInput, type TextInputProps } from '@/components/ui';
import { MIN_TOUCH_SIZE, rowPadding } from '@/theme';

const LABEL_OVERLAP = 20;

interface InputRowProps extends Omit<TextInputProps, 'style'> {
  label: string;
  counter?: string;
  error?: string;
}

/** A labelled input that fills one row of a card. */
export function InputRow({ label, counter, error, ...inputProps }: InputRowProps) {
  const labelColor = error ? 'danger' : 'secondary';
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="footnote" color={labelColor}>
          {label}
        </Text>
        <Text variant="footnote" color={labelColor}>
          {counter}
        </Text>
      </View>
      <TextInput {...inputProps} aria-label={label} style={styles.input} />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...rowPadding, gap: 2 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    // The input extends over its label, so that a press on the label focuses it.
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    minHeight: MIN_TOUCH_SIZE,
    textAlignVertical: 'top',
  },
});
