import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, RowsSkeleton } from '@/components/ui';
import { hasErrorCode } from '@/services/api/errors';

interface TimelinePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** The loading and error states of a conversation or a thread. */
export function TimelinePlaceholder({ error, onRetry }: TimelinePlaceholderProps) {
  const navigation = useNavigation();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon="lock"
        tone="secondary"
        title="Not available"
        message="You are no longer a member of this conversation."
        action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
      />
    );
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
