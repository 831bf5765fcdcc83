import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Text } from '@/components/ui';
import { listBalanceSegments } from '@/services/balances/balanceSegments';
import { formatDays } from '@/services/balances/describeBalance';
import type { Balance } from '@/services/balances/types';
import { useTheme } from '@/theme';

const SIZE = 124;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function BalanceRing({ balance }: { balance: Balance }) {
  const { colors } = useTheme();
  const segments = listBalanceSegments(balance).filter(({ fraction }) => fraction > 0);
  const gap = segments.length > 1 ? 2.5 : 0;

  return (
    <View accessible style={styles.ring}>
      <View style={styles.chart}>
        <Svg width={SIZE} height={SIZE}>
          {segments.length === 0 && <Circle {...CIRCLE} stroke={colors.border} />}
          {segments.map(({ label, color, offset, fraction }) => (
            <Circle
              key={label}
              {...CIRCLE}
              stroke={colors[color]}
              strokeDasharray={[Math.max(fraction * CIRCUMFERENCE - gap, 1), CIRCUMFERENCE]}
              transform={`rotate(${offset * 360 - 90} ${CIRCLE.cx} ${CIRCLE.cy})`}
            />
          ))}
        </Svg>
      </View>
      <Text variant="largeTitle" maxFontSizeMultiplier={1.2}>
        {formatDays(balance.remaining)}
      </Text>
      <Text variant="footnote" color="secondary" maxFontSizeMultiplier={1.2}>
        {balance.remaining === 1 ? 'day left' : 'days left'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  chart: { position: 'absolute' },
});
