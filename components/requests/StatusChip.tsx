import { Chip } from '@/components/ui';
import type { RequestStatus } from '@/services/requests/types';
import type { Tone } from '@/theme';

const STATUS_CHIPS: Record<RequestStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'secondary' },
};

export function StatusChip({ status }: { status: RequestStatus }) {
  return <Chip {...STATUS_CHIPS[status]} />;
}
