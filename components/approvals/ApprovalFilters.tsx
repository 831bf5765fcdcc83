import { StyleSheet, View } from 'react-native';

import { SegmentedControl, SelectPill } from '@/components/ui';
import { usePendingApprovals } from '@/hooks/approvals/usePendingApprovals';
import { useIsNarrowScreen } from '@/hooks/ui/useIsNarrowScreen';
import type { ApprovalFilter } from '@/services/approvals/types';
import { CATEGORY_LABELS } from '@/services/requests/describeRequest';
import { spacing } from '@/theme';

const CATEGORY_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'leave', label: CATEGORY_LABELS.leave },
  { value: 'duty', label: CATEGORY_LABELS.duty },
] as const;

interface ApprovalFiltersProps {
  filter: ApprovalFilter;
  onChange: (filter: ApprovalFilter) => void;
}

export function ApprovalFilters({ filter, onChange }: ApprovalFiltersProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const pendingCount = usePendingApprovals(filter.category).data?.totalCount;
  const selectedCategory = CATEGORY_OPTIONS.find(({ value }) => value === filter.category);

  return (
    <View style={styles.filters}>
      <SegmentedControl<ApprovalFilter['status']>
        options={[
          {
            value: 'pending',
            label: pendingCount && !isNarrowScreen ? `Pending · ${pendingCount}` : 'Pending',
          },
          { value: 'approved', label: 'Approved' },
          { value: 'rejected', label: 'Rejected' },
        ]}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
      <View style={styles.category}>
        <SelectPill
          label="Category"
          options={CATEGORY_OPTIONS}
          selectedValue={filter.category}
          onSelect={(category) => onChange({ ...filter, category })}
        >
          Category: {selectedCategory?.label}
        </SelectPill>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  category: { alignSelf: 'flex-start' },
});
