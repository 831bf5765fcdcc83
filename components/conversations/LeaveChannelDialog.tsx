import { Dialog } from '@/components/ui';
import { useLeaveChannel } from '@/hooks/conversations/useLeaveChannel';

interface LeaveChannelDialogProps {
  channel: { id: string; title: string; isPrivate?: boolean };
  onLeft: () => void;
  onClose: () => void;
}

export function LeaveChannelDialog({ channel, onLeft, onClose }: LeaveChannelDialogProps) {
  const leave = useLeaveChannel(channel.id, onLeft);
  return (
    <Dialog
      title={`Leave #${channel.title}?`}
      message={
        channel.isPrivate
          ? 'This channel is private. To come back, a member will have to add you.'
          : "You won't get its messages any more. You can join again at any time."
      }
      confirmAction={{
        label: 'Leave',
        variant: 'danger',
        isLoading: leave.isPending,
        onPress: leave.mutate,
      }}
      onClose={onClose}
    />
  );
}
