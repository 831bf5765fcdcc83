import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** Holds a screen's main action above the bottom safe area. */
export function ScreenFooter({ style, ...props }: ViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View {...props} style={[styles.footer, { paddingBottom }, style]} />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.lg, gap: spacing.md },
});
