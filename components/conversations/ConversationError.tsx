import { ErrorState, UnavailableState } from '@/components/ui';
import { hasErrorCode } from '@/services/api/errors';

interface ConversationErrorProps {
  error: Error;
  onRetry: () => void;
}

/** Replaces a conversation that could not be loaded. */
export function ConversationError({ error, onRetry }: ConversationErrorProps) {
  if (hasErrorCode(error, 'not_found')) {
    return <UnavailableState message="You are no longer a member of this conversation." />;
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
