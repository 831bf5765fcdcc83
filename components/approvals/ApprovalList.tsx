import { useCallback } from 'react';

import { Card, EmptyState, PagedList, RowsSkeleton } from '@/components/ui';
import { useApprovals } from '@/hooks/approvals/useApprovals';
import type { ApprovalFilter } from '@/services/approvals/types';
import type { EmployeeRequest } from '@/services/requests/types';
import { createStylesHook, radii, spacing } from '@/theme';

import { ApprovalRow } from './ApprovalRow';

const EMPTY_STATES = {
  pending: { icon: 'check-circle', title: 'All caught up', predicate: 'are waiting for you' },
  approved: { icon: 'inbox', title: 'Nothing approved', predicate: 'have been approved by you' },
  rejected: { icon: 'inbox', title: 'Nothing rejected', predicate: 'have been rejected by you' },
} as const;

interface ApprovalListProps {
  filter: ApprovalFilter;
  onClearCategory: () => void;
}

export function ApprovalList({ filter, onClearCategory }: ApprovalListProps) {
  const styles = useStyles();
  const approvalsQuery = useApprovals(filter);
  const { icon, title, predicate } = EMPTY_STATES[filter.status];
  const hasCategory = filter.category !== 'all';
  // FlashList re-renders every row when `renderItem` changes.
  const renderApproval = useCallback(
    ({ item }: { item: EmployeeRequest }) => (
      <ApprovalRow key={item.id} request={item} isDetailed style={styles.card} />
    ),
    [styles],
  );

  return (
    <PagedList
      query={approvalsQuery}
      renderItem={renderApproval}
      skeleton={
        <Card style={styles.card}>
          <RowsSkeleton rowCount={4} />
        </Card>
      }
      emptyState={
        <EmptyState
          icon={icon}
          title={title}
          message={`No ${hasCategory ? `${filter.category} requests` : 'requests'} ${predicate}.`}
          action={
            hasCategory
              ? { label: 'Show all categories', variant: 'secondary', onPress: onClearCategory }
              : undefined
          }
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
}));
