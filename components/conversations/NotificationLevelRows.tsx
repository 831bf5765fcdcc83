import { ListRow, RowGroup } from '@/components/ui';
import { useSetNotificationLevel } from '@/hooks/conversations/useSetNotificationLevel';
import type { Conversation } from '@/services/conversations/types';

const OPTIONS = [
  { level: 'all', title: 'All messages', icon: 'bell' },
  { level: 'mentions', title: 'Mentions and replies', icon: 'at-sign' },
  { level: 'none', title: 'Nothing', icon: 'bell-off' },
] as const;

export function NotificationLevelRows({ conversation }: { conversation: Conversation }) {
  const levelUpdate = useSetNotificationLevel(conversation.id);
  const selectedLevel = levelUpdate.isPending
    ? levelUpdate.variables
    : conversation.notificationLevel;

  return (
    <RowGroup>
      {OPTIONS.map(({ level, ...rowProps }) => (
        <ListRow
          key={level}
          {...rowProps}
          isSelected={level === selectedLevel}
          onPress={() => levelUpdate.mutate(level)}
        />
      ))}
    </RowGroup>
  );
}
