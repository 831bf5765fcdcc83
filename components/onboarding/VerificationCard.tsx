import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { formatHost } from '@/services/servers/enrollmentInput';
import type { ServerProfile } from '@/services/servers/profileStore';
import { spacing } from '@/theme';

export function VerificationCard({ profile }: { profile: ServerProfile }) {
  const code = profile.verificationCode;
  return (
    <Card style={styles.card}>
      <Text
        variant="largeTitle"
        aria-label={`Verification number ${[...code].join(' ')}`}
        style={styles.code}
      >
        {code.slice(0, 3)} {code.slice(3)}
      </Text>
      <Text variant="footnote" color="secondary" align="center">
        {formatHost(profile.host)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginTop: spacing.sm, paddingVertical: 14, paddingHorizontal: 28 },
  code: { fontSize: 30, lineHeight: 38, letterSpacing: 3 },
});
