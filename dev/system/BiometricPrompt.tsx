import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, Text } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';

import type { FakeBiometrics } from '../FakeBiometrics';

export function BiometricPrompt({ biometrics }: { biometrics: FakeBiometrics }) {
  const styles = useStyles();
  const prompt = useStore(biometrics.promptStore);

  if (!prompt) return null;
  return (
    <View style={styles.backdrop}>
      <Card style={styles.prompt}>
        <Text variant="headline" align="center">
          {prompt.message}
        </Text>
        <Button
          label="Simulate a match"
          size="compact"
          onPress={() => biometrics.answerPrompt('success')}
        />
        <Button
          label="Cancel"
          variant="secondary"
          size="compact"
          onPress={() => biometrics.answerPrompt('failure')}
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  prompt: { width: 260, padding: spacing.lg, gap: spacing.md },
}));
