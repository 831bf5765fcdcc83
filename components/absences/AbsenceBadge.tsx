import { Chip } from '@/components/ui';
import type { LabeledStatus } from '@/hooks/absences/useAbsenceStatus';
import { isLeave } from '@/services/absences/statuses';

export function AbsenceBadge({ status }: { status: LabeledStatus }) {
  if (!status) return null;
  return <Chip label={status.label} tone={isLeave(status) ? 'warning' : 'duty'} isInline />;
}
