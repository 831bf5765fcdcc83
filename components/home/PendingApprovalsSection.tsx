import { useNavigation } from '@react-navigation/native';

import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { IconTile, ListRow, RowGroup, Section, SectionFallback } from '@/components/ui';
import { usePendingApprovals } from '@/hooks/approvals/usePendingApprovals';

const MAX_ROW_COUNT = 5;

export function PendingApprovalsSection() {
  const navigation = useNavigation();
  const approvalsQuery = usePendingApprovals();
  const page = approvalsQuery.data;

  return (
    <Section
      title="Waiting for you"
      count={page?.totalCount}
      action={{ label: 'See all', onPress: () => navigation.navigate('Approvals') }}
    >
      {page ? (
        <RowGroup>
          {page.items.slice(0, MAX_ROW_COUNT).map((request) => (
            <ApprovalRow key={request.id} request={request} />
          ))}
          {page.totalCount === 0 && (
            <ListRow
              leading={<IconTile icon="check" tone="success" shape="circle" />}
              title="All caught up"
              subtitle="No requests are waiting for you."
            />
          )}
        </RowGroup>
      ) : (
        <SectionFallback query={approvalsQuery} />
      )}
    </Section>
  );
}
