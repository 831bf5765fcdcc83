import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, Text } from '@/components/ui';
import { describeFile } from '@/services/attachments/describeFile';
import { getExtension } from '@/services/attachments/fileNames';
import type { LocalFile } from '@/services/attachments/types';
import { createStylesHook, radii, spacing, type Tone } from '@/theme';

const FILE_TYPES: { extensions: string[]; icon: IconName; tone: Tone }[] = [
  { extensions: ['pdf'], icon: 'file-text', tone: 'danger' },
  { extensions: ['doc', 'docx', 'md', 'odt', 'rtf', 'txt'], icon: 'file-text', tone: 'accent' },
  { extensions: ['csv', 'ods', 'xls', 'xlsx'], icon: 'grid', tone: 'success' },
  { extensions: ['odp', 'ppt', 'pptx'], icon: 'pie-chart', tone: 'warning' },
  { extensions: ['m4a', 'mov', 'mp3', 'mp4', 'wav'], icon: 'play-circle', tone: 'duty' },
  { extensions: ['7z', 'gz', 'rar', 'zip'], icon: 'archive', tone: 'secondary' },
];

interface FileCardProps {
  file: LocalFile;
  /** Replaces the type and size. */
  errorMessage?: string;
  trailing?: ReactNode;
}

export function FileCard({ file, errorMessage, trailing }: FileCardProps) {
  const styles = useStyles();
  const extension = getExtension(file.fileName);
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));

  return (
    <View style={styles.card}>
      <IconTile icon={fileType?.icon ?? 'file'} tone={fileType?.tone ?? 'secondary'} size={36} />
      <View style={styles.text}>
        <Text
          weight="semibold"
          color="heading"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {file.fileName}
        </Text>
        <Text variant="footnote" color={errorMessage ? 'danger' : 'secondary'}>
          {errorMessage ?? describeFile(file)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 14,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
  name: { fontSize: 14, lineHeight: 20 },
}));
