import { Avatar, Card, ListRow, SectionFallback } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { joinDetails } from '@/utils/text';

export function ProfileCard() {
  const userQuery = useCurrentUser();
  const user = userQuery.data;

  if (!user) return <SectionFallback query={userQuery} rowCount={1} />;
  return (
    <Card>
      <ListRow
        leading={<Avatar user={user} size={48} />}
        title={user.displayName}
        subtitle={joinDetails(user.jobTitle, user.department) || user.email}
      />
    </Card>
  );
}
