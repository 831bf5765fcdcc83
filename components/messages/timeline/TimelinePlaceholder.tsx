import { StyleSheet, View } from 'react-native';

import { ConversationError } from '@/components/conversations/ConversationError';
import { RowsSkeleton } from '@/components/ui';

interface TimelinePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** The loading and error states of a conversation or a thread. */
export function TimelinePlaceholder({ error, onRetry }: TimelinePlaceholderProps) {
  if (error) return <ConversationError error={error} onRetry={onRetry} />;
  return (
    <View style={styles.skeleton}>
      <RowsSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
