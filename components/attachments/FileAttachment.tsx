import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui';
import { useShareAttachment } from '@/hooks/attachments/useShareAttachment';
import type { Attachment } from '@/services/attachments/types';
import { useTheme } from '@/theme';

import { FileCard } from './FileCard';

interface FileAttachmentProps {
  attachment: Attachment;
  onLongPress?: () => void;
}

export function FileAttachment({ attachment, onLongPress }: FileAttachmentProps) {
  const { colors } = useTheme();
  const share = useShareAttachment();

  return (
    <Touchable
      aria-busy={share.isPending}
      disabled={share.isPending}
      onPress={() => share.mutate(attachment)}
      onLongPress={onLongPress}
      style={styles.button}
    >
      <FileCard
        file={attachment}
        errorMessage={share.isError ? "Couldn't download. Tap to retry" : undefined}
        trailing={share.isPending && <ActivityIndicator color={colors.secondary} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
});
