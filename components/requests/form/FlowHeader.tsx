import { View } from 'react-native';

import { StackHeader, Text } from '@/components/ui';
import type { FlowStep } from '@/hooks/requests/useRequestFlow';
import { CATEGORY_LABELS } from '@/services/requests/describeRequest';
import { createStylesHook, radii, spacing } from '@/theme';

const STEP_NUMBERS = [1, 2, 3];

export function FlowHeader({ step }: { step: FlowStep }) {
  const styles = useStyles();
  return (
    <>
      <StackHeader
        title={getStepTitle(step)}
        backAction={step.number === 1 ? 'close' : 'back'}
        trailing={
          <Text aria-live="polite" variant="footnote" color="secondary" style={styles.counter}>
            Step {step.number} of {STEP_NUMBERS.length}
          </Text>
        }
      />
      <View style={styles.progress}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= step.number && styles.reached]} />
        ))}
      </View>
    </>
  );
}

function getStepTitle(step: FlowStep): string {
  if (step.number === 1) return 'New request';
  return step.number === 2 ? CATEGORY_LABELS[step.category] : step.type.label;
}

const useStyles = createStylesHook((colors) => ({
  counter: { marginHorizontal: spacing.md },
  progress: { flexDirection: 'row', gap: 6, marginHorizontal: spacing.lg, marginBottom: 10 },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
