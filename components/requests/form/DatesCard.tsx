import { StyleSheet, View } from 'react-native';

import { AbsentTeammates } from '@/components/absences/AbsentTeammates';
import { FieldError, RowGroup, Text } from '@/components/ui';
import { useMonthCardStyle } from '@/hooks/calendars/useMonthCardStyle';
import { describeOverlap, type DraftPreview } from '@/services/requests/draftPreview';
import { rowPadding, spacing } from '@/theme';

import type { FormPartProps } from './formProps';
import { HalfDayField } from './HalfDayField';
import { RangeCalendar } from './RangeCalendar';
import { TimeField } from './TimeField';

export function DatesCard({ preview, ...props }: FormPartProps & { preview: DraftPreview | null }) {
  const { draft, type, errors, onChange } = props;
  const overlappingRequest = preview?.overlappingRequests[0];

  return (
    <RowGroup style={useMonthCardStyle()}>
      <View style={styles.period}>
        <View style={styles.times}>
          <TimeField
            label="Start"
            date={draft.range?.startDate}
            time={draft.startTime}
            onChange={(startTime) => onChange({ startTime })}
          />
          <TimeField
            label="End"
            date={draft.range?.endDate}
            time={draft.endTime}
            onChange={(endTime) => onChange({ endTime })}
          />
        </View>
        <FieldError message={errors.times} />
      </View>
      <View style={styles.calendar}>
        <RangeCalendar {...props}>
          <FieldError message={errors.dates} />
          {overlappingRequest && !errors.dates && (
            <Text
              role="alert"
              aria-live="polite"
              variant="footnote"
              weight="medium"
              color="warning"
            >
              {describeOverlap(overlappingRequest)}
            </Text>
          )}
        </RangeCalendar>
        <AbsentTeammates draft={draft} context={props.context} />
      </View>
      {(type.allowsHalfDay || draft.halfDayPart !== null) && <HalfDayField {...props} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  period: { ...rowPadding, paddingVertical: 10, gap: spacing.xs },
  times: { flexDirection: 'row', gap: spacing.sm },
  calendar: { ...rowPadding, paddingTop: 0, paddingBottom: 10, gap: 6 },
});
