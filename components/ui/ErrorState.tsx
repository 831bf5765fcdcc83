import { describeError } from '@/services/api/describeError';
import { isConnectionError } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'wifi-off' : 'alert-circle'}
      tone="secondary"
      title="Couldn't load this"
      message={describeError(error)}
      action={{ label: 'Try again', icon: 'refresh-cw', variant: 'secondary', onPress: onRetry }}
    />
  );
}
