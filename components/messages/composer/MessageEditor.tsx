import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { useEditMessage } from '@/hooks/messages/useEditMessage';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import { describeSendError } from '@/services/messages/messageTexts';
import type { Message } from '@/services/messages/types';
import { spacing } from '@/theme';

import { ComposerInput } from './ComposerInput';

interface MessageEditorProps {
  message: Message;
  onClose: () => void;
}

export function MessageEditor({ message, onClose }: MessageEditorProps) {
  const [text, setText] = useState(message.body);
  const editMessage = useEditMessage(message.id);
  useBackHandler(onClose);

  return (
    <ComposerInput
      conversationId={message.conversationId}
      text={text}
      onChangeText={setText}
      placeholder="Edit message"
      autoFocus
      hasFiles={message.attachments.length > 0}
      errorMessage={editMessage.error && describeSendError(editMessage.error)}
      leading={<IconButton icon="x" label="Cancel editing" color="secondary" onPress={onClose} />}
      submitAction={{
        icon: 'check',
        label: 'Save changes',
        isLoading: editMessage.isPending,
        onPress: () => editMessage.mutate(text.trim(), { onSuccess: onClose }),
      }}
    >
      <View style={styles.heading}>
        <Icon name="edit-2" size={14} color="accent" />
        <Text variant="footnote" weight="semibold" color="accent">
          Editing message
        </Text>
      </View>
    </ComposerInput>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
