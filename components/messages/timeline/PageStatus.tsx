import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

interface PageStatusProps {
  label: string;
  isLoading: boolean;
  onLoad: () => void;
}

/** Marks an end of the list that has more messages. Both states have the same height. */
export function PageStatus({ label, isLoading, onLoad }: PageStatusProps) {
  const { colors } = useTheme();
  if (isLoading) return <ActivityIndicator color={colors.secondary} style={styles.spinner} />;
  return <Button label={label} variant="ghost" size="compact" onPress={onLoad} />;
}

const styles = StyleSheet.create({
  spinner: { height: MIN_TOUCH_SIZE },
});
