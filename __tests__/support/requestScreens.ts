import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { pressButton } from './TestPhone';

export async function openRequestForm(category: 'Leave' | 'Duty', typeLabel: string) {
  await pressButton('New request');
  await pressButton(category);
  await pressButton(typeLabel);
}

/** Presses dates of the month that the calendar shows. */
export async function pressDates(...dates: string[]) {
  for (const date of dates) await pressButton(new RegExp(dayjs(date).format('dddd D MMMM YYYY')));
}

/** Chooses an option of a `Select` through the event of the platform's native picker. */
export async function selectOption(label: string, optionLabel: string) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressButton(label);

  const picker = await screen.findByLabelText(isWheel ? `${label} options` : label);
  const items: { label: string; value?: string }[] = picker.props.items;
  const index = items.findIndex((item) => item.label === optionLabel);
  if (isWheel) {
    fireEvent(picker, 'change', {
      nativeEvent: { newIndex: index, newValue: items[index]?.value },
    });
    await pressButton('Done');
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
}
