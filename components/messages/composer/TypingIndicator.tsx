import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useTypingUsers } from '@/hooks/messages/useTypingUsers';
import { describeTyping } from '@/services/messages/messageTexts';
import { spacing } from '@/theme';

export function TypingIndicator({ timelineId }: { timelineId: string }) {
  const typingUsers = useTypingUsers(timelineId);
  return (
    <Text variant="footnote" color="secondary" numberOfLines={1} style={styles.text}>
      {describeTyping(typingUsers)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The line keeps its height while empty, so that the messages do not move.
  text: { minHeight: 22, paddingHorizontal: spacing.xs },
});
