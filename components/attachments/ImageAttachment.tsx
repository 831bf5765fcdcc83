import { useNavigation } from '@react-navigation/native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import type { Attachment } from '@/services/attachments/types';

import { LocalImage } from './LocalImage';
import { ThumbnailFrame } from './ThumbnailFrame';

interface ImageAttachmentProps {
  attachment: Attachment;
  isTile: boolean;
  onLongPress?: () => void;
}

export function ImageAttachment({ attachment, isTile, onLongPress }: ImageAttachmentProps) {
  const navigation = useNavigation();
  const {
    data: uri,
    isLoadingError,
    isPending,
    refetch,
  } = useAttachmentUri(attachment, 'thumbnail');

  return (
    <Touchable
      aria-label={`${isLoadingError ? 'Reload photo' : 'Photo'} ${attachment.fileName}`}
      aria-busy={isPending}
      onPress={() =>
        isLoadingError ? refetch() : navigation.navigate('ImageViewer', { attachment })
      }
      onLongPress={onLongPress}
    >
      <ThumbnailFrame image={attachment} isTile={isTile}>
        {uri !== undefined && <LocalImage uri={uri} recyclingKey={attachment.id} />}
        {isLoadingError && (
          <>
            <Icon name="refresh-cw" color="secondary" />
            <Text variant="caption" color="secondary" align="center">
              {"Couldn't load.\nTap to retry"}
            </Text>
          </>
        )}
      </ThumbnailFrame>
    </Touchable>
  );
}
