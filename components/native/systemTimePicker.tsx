import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { WheelSheet } from '@/components/ui';
import { parseLocalTime } from '@/services/calendars/localDates';
import type { TimePicker, TimePickerViewProps } from '@/services/native/TimePicker';
import { useTheme } from '@/theme';
import { logError } from '@/utils/logError';

export const systemTimePicker: TimePicker = {
  View: Platform.OS === 'ios' ? TimeWheel : ClockDialog,
};

function TimeWheel({ title, time, onSelect, onClose }: TimePickerViewProps) {
  const { isDark } = useTheme();
  const [value, setValue] = useState(() => parseLocalTime(time).toDate());

  return (
    <WheelSheet title={title} onConfirm={() => onSelect(serializeTime(value))} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        minuteInterval={5}
        themeVariant={isDark ? 'dark' : 'light'}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.wheel}
      />
    </WheelSheet>
  );
}

function ClockDialog({ time, onSelect, onClose }: TimePickerViewProps) {
  // The declarative component reopens Android's dialog, and resets its time, on each render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      value: parseLocalTime(time).toDate(),
      onValueChange: (_event, date) => onSelect(serializeTime(date)),
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time').catch(logError);
    };
  }, []);
  return null;
}

function serializeTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
