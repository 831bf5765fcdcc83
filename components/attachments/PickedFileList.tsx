import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import type { LocalFile } from '@/services/attachments/types';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { FileCard } from './FileCard';
import { LocalImage } from './LocalImage';
import { type ProgressByFileId, UploadProgress } from './UploadProgress';

interface PickedFileListProps {
  files: LocalFile[];
  isPicking?: boolean;
  progressByFileId?: ProgressByFileId;
  /** Absent while the files cannot be removed, such as during a submit. */
  onRemove?: (file: LocalFile) => void;
}

/** The files that a composer or a form is about to send, in one scrolling row. */
export function PickedFileList({
  files,
  isPicking,
  progressByFileId,
  onRemove,
}: PickedFileListProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { attachments } = useSession();

  if (files.length === 0 && !isPicking) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {files.map((file) => {
        const progress = <UploadProgress file={file} progressByFileId={progressByFileId} />;
        return (
          <View key={file.id} style={styles.item}>
            {file.kind === 'image' ? (
              <View style={styles.tile}>
                <LocalImage uri={attachments.getLocalUri(file)} recyclingKey={file.id} />
                {progress}
              </View>
            ) : (
              <FileCard file={file} trailing={progress} />
            )}
            {onRemove && <RemoveButton file={file} onPress={() => onRemove(file)} />}
          </View>
        );
      })}
      {isPicking && (
        <View style={styles.item}>
          <ActivityIndicator
            aria-label="Preparing files"
            color={colors.secondary}
            style={styles.tile}
          />
        </View>
      )}
    </ScrollView>
  );
}

function RemoveButton({ file, onPress }: { file: LocalFile; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Remove ${file.fileName}`} onPress={onPress} style={styles.removeButton}>
      <View style={styles.removeIcon}>
        <Icon name="x" size={12} color="background" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  // The padding makes room for the remove button, which overlaps the corner.
  item: {
    maxWidth: 240,
    marginRight: spacing.xs,
    paddingTop: spacing.sm,
    paddingRight: spacing.sm,
  },
  tile: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  removeIcon: {
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.body,
  },
}));
