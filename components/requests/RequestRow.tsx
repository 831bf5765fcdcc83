import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import { describeDuration } from '@/services/requests/describeRequest';
import type { EmployeeRequest } from '@/services/requests/types';
import { joinDetails } from '@/utils/text';

import { RequestTypeTile } from './RequestTypeTile';
import { StatusChip } from './StatusChip';

export function RequestRow({ request }: { request: EmployeeRequest }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<RequestTypeTile type={request.type} />}
      title={request.type.label}
      subtitle={joinDetails(formatDateRange(getDateRange(request)), describeDuration(request))}
      status={<StatusChip status={request.status} />}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
}
