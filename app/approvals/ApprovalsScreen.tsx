import { useState } from 'react';

import { ApprovalFilters } from '@/components/approvals/ApprovalFilters';
import { ApprovalList } from '@/components/approvals/ApprovalList';
import { Screen, StackHeader } from '@/components/ui';
import { useScreenRefresh } from '@/hooks/ui/useScreenRefresh';
import type { ApprovalFilter } from '@/services/approvals/types';
import { queryKeys } from '@/services/cache/queryKeys';

export function ApprovalsScreen() {
  const [filter, setFilter] = useState<ApprovalFilter>({ status: 'pending', category: 'all' });
  useScreenRefresh(queryKeys.approvals);

  return (
    <Screen>
      <StackHeader title="Approvals" />
      <ApprovalFilters filter={filter} onChange={setFilter} />
      <ApprovalList
        // Each filter starts at the top of its list, with no row state from the previous filter.
        key={`${filter.status}-${filter.category}`}
        filter={filter}
        onClearCategory={() => setFilter({ ...filter, category: 'all' })}
      />
    </Screen>
  );
}
