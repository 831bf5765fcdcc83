import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps extends PropsWithChildren {
  title: string;
  count?: number;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, count = 0, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={count > 0 ? `${title}, ${count}` : title}
          style={styles.heading}
        >
          <Text variant="headline" weight="bold" style={styles.title}>
            {title}
          </Text>
          <CountBadge count={count} />
        </View>
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="preview" weight="semibold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's touch height already supplies part of the gap above it.
  section: { marginTop: -spacing.xs },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
