import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ImageViewerHeader } from '@/components/attachments/ImageViewerHeader';
import { LocalImage } from '@/components/attachments/LocalImage';
import { ZoomableView } from '@/components/attachments/ZoomableView';
import { Button, Notice, ScreenFooter } from '@/components/ui';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import { describeError } from '@/services/api/describeError';
import { createStylesHook, darkTheme, ThemeContext, useTheme } from '@/theme';

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const { attachment } = route.params;
  const styles = useStyles();
  const { colors } = useTheme();
  const thumbnailQuery = useAttachmentUri(attachment, 'thumbnail');
  const contentQuery = useAttachmentUri(attachment, 'content');
  const uri = contentQuery.data ?? thumbnailQuery.data;

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ZoomableView aspectRatio={(attachment.width ?? 1) / (attachment.height ?? 1)}>
        {uri !== undefined && (
          <LocalImage uri={uri} recyclingKey={attachment.id} contentFit="contain" />
        )}
      </ZoomableView>
      <ImageViewerHeader attachment={attachment} />
      <ScreenFooter style={styles.footer}>
        {contentQuery.isPending && <ActivityIndicator aria-label="Loading" color={colors.white} />}
        {contentQuery.isLoadingError && (
          <ThemeContext value={darkTheme}>
            <Notice tone="danger" message={describeError(contentQuery.error)} />
            <Button
              label="Try again"
              icon="refresh-cw"
              variant="secondary"
              onPress={contentQuery.refetch}
            />
          </ThemeContext>
        )}
      </ScreenFooter>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.black },
  footer: { position: 'absolute', bottom: 0, width: '100%' },
}));
