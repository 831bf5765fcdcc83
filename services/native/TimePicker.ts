import type { ComponentType } from 'react';

export interface TimePickerViewProps {
  title: string;
  /** The initial time of day, as `HH:mm`. */
  time: string;
  onSelect: (time: string) => void;
  onClose: () => void;
}

export interface TimePicker {
  /** Open while it is mounted. It calls either `onSelect` or `onClose`. */
  View: ComponentType<TimePickerViewProps>;
}
