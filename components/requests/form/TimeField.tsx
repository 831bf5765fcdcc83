import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useNativeServices } from '@/context/AppServicesContext';
import { formatLocalTime } from '@/services/calendars/localDates';
import { MIN_TOUCH_SIZE } from '@/theme';
import { formatWeekdayDate } from '@/utils/dates';

interface TimeFieldProps {
  label: string;
  date: string | undefined;
  time: string;
  onChange: (time: string) => void;
}

/** Shows one end of the period, and edits its time. The calendar edits its date. */
export function TimeField({ label, date, time, onChange }: TimeFieldProps) {
  const { timePicker } = useNativeServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTime(selectedTime: string) {
    setIsPickerOpen(false);
    onChange(selectedTime);
  }

  return (
    <View style={styles.field}>
      <Touchable
        accessibilityHint="Changes the time"
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text variant="footnote" color="secondary">
          {label}
        </Text>
        <Text variant="preview" weight="semibold" color="heading">
          {date !== undefined && `${formatWeekdayDate(date)}, `}
          <Text variant="preview" weight="semibold" color="accent">
            {formatLocalTime(time)}
          </Text>
        </Text>
      </Touchable>
      {isPickerOpen && (
        <timePicker.View
          title={`${label} time`}
          time={time}
          onSelect={selectTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingTop: 3 },
});
