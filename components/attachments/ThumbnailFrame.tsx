import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '@/services/attachments/types';
import { createStylesHook, radii, spacing } from '@/theme';

const LONG_EDGE_LENGTH = 220;
const MIN_EDGE_LENGTH = 108;

interface ThumbnailFrameProps extends PropsWithChildren {
  image: LocalFile;
  /** Crops the image to a square, two of which fit in a row. */
  isTile: boolean;
}

/** Reserves an image's space, so that a list does not shift when the image arrives. */
export function ThumbnailFrame({ image, isTile, children }: ThumbnailFrameProps) {
  const styles = useStyles();
  return <View style={[styles.frame, !isTile && getScaledSize(image)]}>{children}</View>;
}

function getScaledSize({ width, height }: LocalFile): { width: number; height: number } {
  const aspectRatio = width && height ? width / height : 1;
  return {
    width: LONG_EDGE_LENGTH * Math.min(1, aspectRatio),
    height: LONG_EDGE_LENGTH / Math.max(1, aspectRatio),
  };
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: MIN_EDGE_LENGTH,
    minWidth: MIN_EDGE_LENGTH,
    minHeight: MIN_EDGE_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.fill,
  },
}));
