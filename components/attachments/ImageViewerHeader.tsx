import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { useShareAttachment } from '@/hooks/attachments/useShareAttachment';
import type { Attachment } from '@/services/attachments/types';
import { createStylesHook, spacing } from '@/theme';

export function ImageViewerHeader({ attachment }: { attachment: Attachment }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const share = useShareAttachment();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton icon="x" label="Close" iconSize={24} color="white" onPress={navigation.goBack} />
      <Text role="heading" variant="headline" color="white" numberOfLines={1} style={styles.title}>
        {attachment.fileName}
      </Text>
      <IconButton
        icon="share"
        label="Share"
        color="white"
        isLoading={share.isPending}
        onPress={() => share.mutate(attachment)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.backdrop,
  },
  title: { flex: 1 },
}));
