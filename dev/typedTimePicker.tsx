import { useState } from 'react';

import { Dialog, TextField } from '@/components/ui';
import type { TimePicker, TimePickerViewProps } from '@/services/native/TimePicker';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Takes the time as text, because the system's picker does nothing in a browser or in Jest. */
export const typedTimePicker: TimePicker = { View: TimeDialog };

function TimeDialog({ title, time, onSelect, onClose }: TimePickerViewProps) {
  const [text, setText] = useState(time);
  const typedTime = text.trim().padStart('HH:mm'.length, '0');

  return (
    <Dialog
      title={title}
      confirmAction={{
        label: 'Done',
        disabled: !TIME_PATTERN.test(typedTime),
        onPress: () => onSelect(typedTime),
      }}
      onClose={onClose}
    >
      <TextField label="Time, such as 14:30" defaultValue={time} onChangeText={setText} autoFocus />
    </Dialog>
  );
}
