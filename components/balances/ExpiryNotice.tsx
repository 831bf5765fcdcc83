import { Notice } from '@/components/ui';
import { describeExpiry } from '@/services/balances/describeBalance';
import type { Balance } from '@/services/balances/types';

export function ExpiryNotice({ balance }: { balance: Balance }) {
  const message = describeExpiry(balance);
  return message === null ? null : <Notice tone="warning" icon="clock" message={message} />;
}
