import { IconButton } from '@/components/ui';
import { useOpenDirectMessage } from '@/hooks/conversations/useOpenDirectMessage';
import type { UserSummary } from '@/services/api/types';

/** Opens the DM with `user`, from which Back returns to the current screen. */
export function MessageButton({ user }: { user: UserSummary }) {
  const { openDirectMessage, pendingUserId } = useOpenDirectMessage({ keepsHistory: true });
  return (
    <IconButton
      icon="message-circle"
      label={`Message ${user.displayName}`}
      iconSize={20}
      color="accent"
      isLoading={pendingUserId !== undefined}
      onPress={() => openDirectMessage(user.id)}
    />
  );
}
