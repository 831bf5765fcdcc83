import { type DimensionValue, View, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, radii, rowPadding, spacing } from '@/theme';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the blocks inside it, and announces them as one loading indicator. */
export function Skeleton({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      {...props}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    />
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock(dimensions: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, dimensions]} />;
}

interface RowsSkeletonProps {
  rowCount: number;
  /** 0 is for rows with text only. */
  leadingSize?: number;
  leadingShape?: 'circle' | 'square';
}

/** The skeleton of rows that have an avatar or a tile and two lines of text. */
export function RowsSkeleton({ rowCount, leadingSize = 40, leadingShape }: RowsSkeletonProps) {
  const styles = useStyles();
  const borderRadius = leadingShape === 'square' ? leadingSize / 4 : radii.round;

  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {leadingSize > 0 && (
            <SkeletonBlock width={leadingSize} height={leadingSize} borderRadius={borderRadius} />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '45%' : '35%'} height={14} />
            <SkeletonBlock width={index % 2 === 0 ? '70%' : '80%'} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { height: 12, borderRadius: radii.sm, backgroundColor: colors.border },
  row: { ...rowPadding, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
