import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '@/services/attachments/types';
import { spacing } from '@/theme';

interface AttachmentLayoutProps<Item> {
  items: Item[];
  renderImage: (item: Item, isTile: boolean) => ReactNode;
  renderFile: (item: Item) => ReactNode;
}

/** Arranges images in a grid, above a column of the other files. */
export function AttachmentLayout<Item extends LocalFile>({
  items,
  renderImage,
  renderFile,
}: AttachmentLayoutProps<Item>) {
  const images = items.filter(({ kind }) => kind === 'image');
  const files = items.filter(({ kind }) => kind === 'file');

  if (items.length === 0) return null;
  return (
    <View style={styles.column}>
      {images.length > 0 && (
        <View style={styles.grid}>
          {images.map((image) => (
            <Fragment key={image.id}>{renderImage(image, images.length > 1)}</Fragment>
          ))}
        </View>
      )}
      {files.map((file) => (
        <Fragment key={file.id}>{renderFile(file)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', alignItems: 'flex-start', gap: spacing.xs },
  grid: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
