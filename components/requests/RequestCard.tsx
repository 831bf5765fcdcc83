import { StyleSheet, View } from 'react-native';

import { MessageButton } from '@/components/absences/MessageButton';
import { ProfileAvatar } from '@/components/absences/ProfileAvatar';
import { ListRow, RowGroup, Text } from '@/components/ui';
import { describeBalancesAfter } from '@/services/balances/describeBalance';
import { formatLocalTime, getDateRange, getLocalTime } from '@/services/calendars/localDates';
import { getDayUnit } from '@/services/requests/describeRequest';
import type { EmployeeRequest } from '@/services/requests/types';
import { rowPadding, spacing } from '@/theme';
import { formatWeekdayDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { DetailRow } from './DetailRow';
import { RequestTypeTile } from './RequestTypeTile';
import { StatusChip } from './StatusChip';

interface RequestCardProps {
  request: EmployeeRequest;
  showsRequester: boolean;
}

export function RequestCard({ request, showsRequester }: RequestCardProps) {
  const { type, days, requester, destination, reason, halfDayPart } = request;
  const { startDate, endDate } = getDateRange(request);
  const isActive = request.status === 'pending' || request.status === 'approved';
  const balanceText = describeBalancesAfter(request.balancesAfter);

  return (
    <RowGroup>
      <View style={styles.heading}>
        <RequestTypeTile type={type} size={48} />
        <View style={styles.summary}>
          <View style={styles.title}>
            <Text role="heading" variant="title">
              {type.label}
            </Text>
            <Text variant="preview" color="secondary">
              {days} {getDayUnit(days, type)}
            </Text>
          </View>
          <StatusChip status={request.status} />
        </View>
      </View>
      {showsRequester && (
        <ListRow
          leading={<ProfileAvatar user={requester} size={32} />}
          title={requester.displayName}
          trailing={<MessageButton user={requester} />}
        />
      )}
      <View style={styles.dates}>
        <DateColumn
          label="From"
          date={startDate}
          note={describeTime(request.start, halfDayPart === 'afternoon')}
        />
        <DateColumn
          label="To"
          date={endDate}
          note={describeTime(request.end, halfDayPart === 'morning')}
        />
        {isActive && request.category === 'leave' && (
          <DateColumn label="Back at work" date={request.returnDate} />
        )}
      </View>
      {destination !== null && <DetailRow label="Destination" text={destination} />}
      {reason !== '' && <DetailRow label="Reason" text={reason} />}
      {showsRequester && balanceText !== '' && <DetailRow label="Balance" text={balanceText} />}
    </RowGroup>
  );
}

function DateColumn({ label, date, note }: { label: string; date: string; note?: string }) {
  return (
    <View accessible style={styles.dateColumn}>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      <Text variant="headline">{formatWeekdayDate(date)}</Text>
      {note !== undefined && (
        <Text variant="footnote" color="secondary">
          {note}
        </Text>
      )}
    </View>
  );
}

function describeTime(localDateTime: string, isHalfDay: boolean): string {
  return joinDetails(formatLocalTime(getLocalTime(localDateTime)), isHalfDay && 'half day');
}

const styles = StyleSheet.create({
  heading: {
    ...rowPadding,
    paddingVertical: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The status moves below a title that needs the whole width.
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, flexShrink: 1 },
  dates: { ...rowPadding, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  dateColumn: { flexGrow: 1 },
});
