import { useState } from 'react';
import { View } from 'react-native';

import { AttachmentPickerSheet } from '@/components/attachments/AttachmentPickerSheet';
import { PickedFileList } from '@/components/attachments/PickedFileList';
import type { ProgressByFileId } from '@/components/attachments/UploadProgress';
import { Button } from '@/components/ui';
import type { PickedFiles } from '@/hooks/attachments/usePickedFiles';
import { createStylesHook, radii, spacing } from '@/theme';

interface AttachmentFieldProps {
  pickedFiles: PickedFiles;
  progressByFileId: ProgressByFileId;
  isSubmitting: boolean;
}

export function AttachmentField({
  pickedFiles,
  progressByFileId,
  isSubmitting,
}: AttachmentFieldProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {(pickedFiles.files.length > 0 || pickedFiles.isPicking) && (
        <View style={styles.files}>
          <PickedFileList
            files={pickedFiles.files}
            isPicking={pickedFiles.isPicking}
            progressByFileId={isSubmitting ? progressByFileId : undefined}
            onRemove={isSubmitting ? undefined : pickedFiles.removeFile}
          />
        </View>
      )}
      <Button
        label="Add attachment"
        icon="paperclip"
        variant="ghost"
        size="compact"
        disabled={isSubmitting}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <AttachmentPickerSheet
          onSelect={pickedFiles.addFiles}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  files: {
    margin: spacing.sm,
    marginBottom: 0,
    padding: spacing.sm,
    paddingTop: 0,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  button: { justifyContent: 'flex-start' },
}));
