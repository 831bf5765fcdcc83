import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollContent, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface HeroProps extends PropsWithChildren {
  image: ReactNode;
  title: string;
  message: string;
}

/** The centered image, title and message of a screen that has a single purpose. */
export function Hero({ image, title, message, children }: HeroProps) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {image}
      <Text role="heading" variant="largeTitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="preview" color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  title: { maxWidth: 300, marginTop: spacing.md },
  message: { maxWidth: 260, lineHeight: 22 },
});
