import { Avatar, Card, ListRow, RowsSkeleton } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { joinDetails } from '@/utils/text';

export function ProfileCard() {
  const { data: user, isPending } = useCurrentUser();
  return (
    <Card>
      {isPending && <RowsSkeleton rowCount={1} leadingSize={48} />}
      {user && (
        <ListRow
          leading={<Avatar user={user} size={48} />}
          title={user.displayName}
          subtitle={joinDetails(user.jobTitle, user.department) || user.email}
        />
      )}
    </Card>
  );
}
