import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { LocalFile } from '@/services/attachments/types';
import { createStylesHook, radii, useTheme } from '@/theme';

const SIZE = 28;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 9, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The sent fraction of each upload that has started, from 0 to 1. */
export type ProgressByFileId = Record<string, number>;

interface UploadProgressProps {
  file: LocalFile;
  progressByFileId?: ProgressByFileId;
}

export function UploadProgress({ file, progressByFileId }: UploadProgressProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = progressByFileId?.[file.id];

  if (fraction === undefined) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${file.fileName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.disc}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    borderRadius: radii.round,
    backgroundColor: colors.card,
    transform: [{ rotate: '-90deg' }],
  },
}));
