import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card, RowsSkeleton, ScrollContent, Text } from '@/components/ui';
import { spacing } from '@/theme';

export const FIRST_QUESTION = 'What would you like to request?';

export function StepContent({ question, children }: PropsWithChildren<{ question: string }>) {
  return (
    <ScrollContent>
      <Text role="heading" variant="largeTitle" style={styles.question}>
        {question}
      </Text>
      {children}
    </ScrollContent>
  );
}

export function StepSkeleton() {
  return (
    <StepContent question={FIRST_QUESTION}>
      <Card>
        <RowsSkeleton rowCount={2} leadingSize={56} leadingShape="square" />
      </Card>
    </StepContent>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: spacing.md, marginBottom: spacing.sm },
});
