import { Dialog } from '@/components/ui';
import { useDeleteMessage } from '@/hooks/messages/useDeleteMessage';
import type { Message } from '@/services/messages/types';

interface DeleteMessageDialogProps {
  message: Message;
  onClose: () => void;
}

export function DeleteMessageDialog({ message, onClose }: DeleteMessageDialogProps) {
  const deleteMessage = useDeleteMessage(message.id);
  return (
    <Dialog
      title="Delete this message?"
      message="Its text and files are removed for everyone. You can't undo this."
      confirmAction={{
        label: 'Delete',
        variant: 'danger',
        isLoading: deleteMessage.isPending,
        onPress: () => deleteMessage.mutate(undefined, { onSuccess: onClose }),
      }}
      onClose={onClose}
    />
  );
}
