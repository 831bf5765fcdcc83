import { View } from 'react-native';

import { FieldError, Text } from '@/components/ui';
import { rowPadding } from '@/theme';

interface DetailRowProps {
  label: string;
  text: string;
  /** Shown in place of `text`. */
  error?: string;
}

export function DetailRow({ label, text, error }: DetailRowProps) {
  return (
    <View style={rowPadding}>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      {error ? <FieldError message={error} /> : <Text selectable>{text}</Text>}
    </View>
  );
}
