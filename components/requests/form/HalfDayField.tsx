import { StyleSheet, View } from 'react-native';

import { FieldError, SegmentedControl, SwitchRow } from '@/components/ui';
import { getHalfDayDate } from '@/services/calendars/dayCounting';
import { type RequestDraft, selectHalfDayPart } from '@/services/requests/requestDraft';
import { rowPadding, spacing } from '@/theme';
import { formatWeekdayDate } from '@/utils/dates';

import type { FormPartProps } from './formProps';

const PART_OPTIONS = [
  { value: 'morning', label: 'Morning' },
  { value: 'afternoon', label: 'Afternoon' },
] as const;

export function HalfDayField({ draft, errors, onChange }: FormPartProps) {
  return (
    <>
      <SwitchRow
        title="Half day"
        subtitle={describeHalfDay(draft)}
        isOn={draft.halfDayPart !== null}
        onChange={(isOn) => onChange(selectHalfDayPart(draft, isOn ? 'morning' : null))}
      />
      {draft.halfDayPart !== null && (
        <View style={styles.parts}>
          <SegmentedControl
            options={PART_OPTIONS}
            selectedValue={draft.halfDayPart}
            onSelect={(part) => onChange(selectHalfDayPart(draft, part))}
          />
          <FieldError message={errors.halfDay} />
        </View>
      )}
    </>
  );
}

function describeHalfDay({ range, halfDayPart }: RequestDraft): string | null {
  if (!range || !halfDayPart) return null;
  return `Only the ${halfDayPart} of ${formatWeekdayDate(getHalfDayDate(range, halfDayPart))}`;
}

const styles = StyleSheet.create({
  parts: { ...rowPadding, paddingTop: 0, gap: spacing.sm },
});
