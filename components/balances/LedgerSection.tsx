import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Section, SectionFallback, Text } from '@/components/ui';
import { useAnnualLedger } from '@/hooks/balances/useAnnualLedger';
import { describeEntryDates, formatDays } from '@/services/balances/describeBalance';
import type { Balance, LedgerEntry } from '@/services/balances/types';
import { formatDateRange } from '@/services/calendars/localDates';

export function LedgerSection({ balance }: { balance: Balance }) {
  const ledgerQuery = useAnnualLedger(balance.year);
  const entries = ledgerQuery.data?.items;

  return (
    <Section title={`${balance.type.label} breakdown`}>
      {entries ? (
        <RowGroup>
          {entries.length === 0 && (
            <ListRow color="secondary" title={`No days earned or taken in ${balance.year}`} />
          )}
          {entries.map((entry, index) => (
            <LedgerRow key={index} entry={entry} />
          ))}
          {balance.upcomingAccruals.map((accrual) => (
            <ListRow
              key={accrual.startDate}
              color="secondary"
              title="Still to be earned"
              subtitle={formatDateRange(accrual)}
              trailing={<Text color="secondary">+{accrual.days}</Text>}
            />
          ))}
        </RowGroup>
      ) : (
        <SectionFallback query={ledgerQuery} leadingShape="square" />
      )}
    </Section>
  );
}

function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const navigation = useNavigation();
  const { days, requestId } = entry;

  return (
    <ListRow
      title={entry.note ?? 'Taken'}
      subtitle={describeEntryDates(entry)}
      trailing={
        <Text variant="headline" color={days > 0 ? 'success' : 'heading'}>
          {days > 0 ? `+${days}` : formatDays(days)}
        </Text>
      }
      onPress={requestId ? () => navigation.navigate('RequestDetail', { requestId }) : undefined}
    />
  );
}
