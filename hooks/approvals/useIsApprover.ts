import { useCurrentUser } from '@/hooks/account/useCurrentUser';

import { usePendingApprovals } from './usePendingApprovals';

export function useIsApprover(): boolean {
  const { data: user } = useCurrentUser();
  const { data: pendingPage } = usePendingApprovals();
  // A user's first approval can arrive while their cached profile still has `isApprover` false.
  return Boolean(user?.isApprover || pendingPage?.totalCount);
}
