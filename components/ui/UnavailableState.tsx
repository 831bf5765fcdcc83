import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';

/** Replaces content that the user may no longer see, which no retry would load. */
export function UnavailableState({ message }: { message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock"
      tone="secondary"
      title="Not available"
      message={message}
      action={{ label: 'Go back', variant: 'secondary', onPress: navigation.goBack }}
    />
  );
}
