import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui';
import { createStylesHook, spacing, useTheme } from '@/theme';

const CORNER_PATHS = [
  'M2 50V22A20 20 0 0 1 22 2H50',
  'M200 2H228A20 20 0 0 1 248 22V50',
  'M248 200V228A20 20 0 0 1 228 248H200',
  'M50 248H22A20 20 0 0 1 2 228V200',
].join('');

export function ScannerFrame() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        <Svg width={250} height={250}>
          <Path
            d={CORNER_PATHS}
            fill="none"
            stroke={colors.white}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant="headline" color="white" align="center">
        Point the camera at the QR code
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  // The shadow dims the camera around the frame, so that the text over it stays legible.
  frame: { borderRadius: 22, boxShadow: `0 0 0 1000px ${colors.backdrop}` },
}));
