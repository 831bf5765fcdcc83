import { useNavigation } from '@react-navigation/native';

import { Card, CountBadge, Icon, IconTile, ListRow } from '@/components/ui';
import { usePendingApprovals } from '@/hooks/approvals/usePendingApprovals';

export function ApprovalsLink() {
  const navigation = useNavigation();
  const pendingCount = usePendingApprovals().data?.totalCount ?? 0;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="check-square" tone="success" />}
        title="Approvals"
        subtitle={pendingCount > 0 ? 'Waiting for your decision' : 'Requests that you decide'}
        trailing={
          <>
            <CountBadge count={pendingCount} />
            <Icon name="chevron-right" size={18} color="secondary" />
          </>
        }
        onPress={() => navigation.navigate('Approvals')}
      />
    </Card>
  );
}
