import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useCopyText } from '@/hooks/messages/useCopyText';
import type { OutboxEntry } from '@/services/messages/outboxStore';

interface OutboxEntrySheetProps {
  entry: OutboxEntry;
  onClose: () => void;
}

export function OutboxEntrySheet({ entry, onClose }: OutboxEntrySheetProps) {
  const { outbox } = useSession();
  const copyText = useCopyText();
  const hasFailed = entry.state === 'failed';

  function handleRetry() {
    outbox.retryEntry(entry.idempotencyKey);
    onClose();
  }

  function handleCopy() {
    copyText.mutate(entry.body);
    onClose();
  }

  function handleDiscard() {
    outbox.removeEntry(entry.idempotencyKey);
    onClose();
  }

  return (
    <Sheet title={hasFailed ? 'Not sent' : 'Sending…'} onClose={onClose}>
      <RowGroup>
        {hasFailed && <ListRow icon="refresh-cw" title="Try again" onPress={handleRetry} />}
        {entry.body !== '' && <ListRow icon="copy" title="Copy text" onPress={handleCopy} />}
        <ListRow icon="trash-2" color="danger" title="Discard" onPress={handleDiscard} />
      </RowGroup>
    </Sheet>
  );
}
