import { useState } from 'react';

import { AttachmentPickerSheet } from '@/components/attachments/AttachmentPickerSheet';
import { PickedFileList } from '@/components/attachments/PickedFileList';
import { IconButton } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { usePickedFiles } from '@/hooks/attachments/usePickedFiles';
import { useCurrentAuthor } from '@/hooks/messages/useCurrentAuthor';
import { useDraftInput } from '@/hooks/messages/useDraftInput';
import { useEmitTyping } from '@/hooks/messages/useEmitTyping';
import { getTimelineId, type Timeline } from '@/services/messages/types';

import { ComposerInput } from './ComposerInput';

interface MessageComposerProps {
  timeline: Timeline;
  placeholder: string;
  onSend: () => void;
}

export function MessageComposer({ timeline, placeholder, onSend }: MessageComposerProps) {
  const { outbox } = useSession();
  const author = useCurrentAuthor();
  const emitTyping = useEmitTyping(timeline);
  const [text, setText] = useDraftInput(getTimelineId(timeline));
  const { files, isPicking, addFiles, removeFile, releaseFiles } = usePickedFiles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    if (nextText !== '') emitTyping();
  }

  function sendMessage() {
    outbox.enqueueMessage({ ...timeline, author, body: text.trim(), files: releaseFiles() });
    setText('');
    onSend();
  }

  return (
    <ComposerInput
      conversationId={timeline.conversationId}
      text={text}
      onChangeText={changeText}
      placeholder={placeholder}
      hasFiles={files.length > 0}
      leading={
        <IconButton
          icon="paperclip"
          label="Attach"
          iconSize={20}
          color="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      }
      submitAction={{ icon: 'arrow-up', label: 'Send', onPress: sendMessage }}
    >
      <PickedFileList files={files} isPicking={isPicking} onRemove={removeFile} />
      {isPickerOpen && (
        <AttachmentPickerSheet onSelect={addFiles} onClose={() => setIsPickerOpen(false)} />
      )}
    </ComposerInput>
  );
}
