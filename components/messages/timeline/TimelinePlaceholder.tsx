import { StyleSheet, View } from 'react-native';

import { ErrorState, RowsSkeleton, UnavailableState } from '@/components/ui';
import { hasErrorCode } from '@/services/api/errors';

interface TimelinePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** The loading and error states of a conversation or a thread. */
export function TimelinePlaceholder({ error, onRetry }: TimelinePlaceholderProps) {
  if (hasErrorCode(error, 'not_found')) {
    return <UnavailableState message="You are no longer a member of this conversation." />;
  }
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <View style={styles.skeleton}>
      <RowsSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
