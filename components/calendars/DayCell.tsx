import dayjs from 'dayjs';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type DateRange, includesDate } from '@/services/calendars/localDates';
import { createStylesHook, MIN_TOUCH_SIZE, radii } from '@/theme';

import { type DayMark, MarkDot } from './MarkLegend';

interface DayCellProps {
  date: string;
  selectedRange: DateRange | null;
  marks: DayMark[];
  isToday: boolean;
  isWorkingDay: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function DayCell({
  date,
  selectedRange,
  marks,
  isToday,
  isWorkingDay,
  disabled,
  onPress,
}: DayCellProps) {
  const styles = useStyles();
  const isSelected = selectedRange !== null && includesDate(selectedRange, date);
  const isStart = date === selectedRange?.startDate;
  const isEnd = date === selectedRange?.endDate;
  const isEndpoint = isStart || isEnd;
  const labels = [dayjs(date).format('dddd D MMMM YYYY'), ...marks.map(({ label }) => label)];

  return (
    <Touchable
      aria-label={(isToday ? ['Today', ...labels] : labels).join(', ')}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isToday && !isSelected && styles.today,
          isSelected && styles.selected,
          isStart && styles.start,
          isEnd && styles.end,
        ]}
      >
        <Text variant="preview" {...getTextProps(isEndpoint, isWorkingDay)}>
          {dayjs(date).date()}
        </Text>
        <View style={styles.marks}>
          {marks.map(({ label, color }) => (
            <MarkDot key={label} color={isEndpoint ? 'onAccent' : color} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

function getTextProps(isEndpoint: boolean, isWorkingDay: boolean) {
  if (isEndpoint) return { color: 'onAccent', weight: 'bold' } as const;
  if (isWorkingDay) return { color: 'heading', weight: 'medium' } as const;
  return { color: 'secondary', weight: 'regular' } as const;
}

const useStyles = createStylesHook((colors) => ({
  target: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, paddingVertical: 1.5 },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.md, borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accentTint },
  start: {
    borderTopStartRadius: radii.md,
    borderBottomStartRadius: radii.md,
    backgroundColor: colors.accent,
  },
  end: {
    borderTopEndRadius: radii.md,
    borderBottomEndRadius: radii.md,
    backgroundColor: colors.accent,
  },
  marks: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 2 },
}));
