import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { UserSummary } from '@/services/api/types';

/** Returns the current user as the author of an unconfirmed message or reaction. */
export function useCurrentAuthor(): UserSummary {
  return { id: useSession().userId, displayName: useCurrentUser().data?.displayName ?? 'You' };
}
