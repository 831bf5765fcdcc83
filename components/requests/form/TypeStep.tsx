import dayjs from 'dayjs';

import { Icon, ListRow, RowGroup } from '@/components/ui';
import { formatDays } from '@/services/balances/describeBalance';
import type {
  RequestCategory,
  RequestFormContext,
  RequestFormType,
} from '@/services/requests/types';
import { formatCount } from '@/utils/text';

import { RequestTypeTile } from '../RequestTypeTile';
import { StepContent } from './StepContent';

interface TypeStepProps {
  category: RequestCategory;
  context: RequestFormContext;
  onSelect: (type: RequestFormType) => void;
}

export function TypeStep({ category, context, onSelect }: TypeStepProps) {
  const types = context.types.filter((type) => type.category === category);
  return (
    <StepContent question={`Which kind of ${category}?`}>
      <RowGroup>
        {types.map((type) => (
          <ListRow
            key={type.id}
            leading={<RequestTypeTile type={type} />}
            title={type.label}
            subtitle={describeRemainingDays(type, context)}
            trailing={<Icon name="chevron-right" color="secondary" />}
            onPress={() => onSelect(type)}
          />
        ))}
      </RowGroup>
    </StepContent>
  );
}

function describeRemainingDays(type: RequestFormType, context: RequestFormContext): string | null {
  const year = dayjs(context.calendar.today).year();
  const balance = context.balances.find((item) => item.typeId === type.id && item.year === year);
  if (!balance) return null;
  return `${formatDays(balance.remaining)} of ${formatCount(balance.entitlement, 'day')} left`;
}
