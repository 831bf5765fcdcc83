import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_MEGABYTES } from '@/services/attachments/limits';
import type { AttachmentSource } from '@/services/attachments/types';

const OPTIONS = [
  { source: 'library', label: 'Photo library', icon: 'image' },
  { source: 'camera', label: 'Take a photo', icon: 'camera' },
  { source: 'documents', label: 'Choose a file', icon: 'file' },
] as const;

interface AttachmentPickerSheetProps {
  onSelect: (source: AttachmentSource) => void;
  onClose: () => void;
}

export function AttachmentPickerSheet({ onSelect, onClose }: AttachmentPickerSheetProps) {
  function selectSource(source: AttachmentSource) {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet title="Attach" onClose={onClose}>
      <RowGroup>
        {OPTIONS.map(({ source, label, icon }) => (
          <ListRow key={source} icon={icon} title={label} onPress={() => selectSource(source)} />
        ))}
      </RowGroup>
      <Text variant="footnote" color="secondary" align="center">
        Up to {MAX_ATTACHMENT_COUNT} files, {MAX_FILE_MEGABYTES} MB each
      </Text>
    </Sheet>
  );
}
