import type { UserSummary } from '@/services/api/types';
import type { EmployeeRequest } from '@/services/requests/types';
import { formatTime, formatWeekdayDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { describeCandidates, ROLE_LABELS } from './describeRoute';
import type { ApprovalStep } from './types';

export interface TimelineEntry {
  state: ApprovalStep['state'] | 'sent' | 'cancelled';
  title: string;
  details: string;
  comment?: string | null;
}

export function buildTimeline(request: EmployeeRequest, viewerId: string): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    {
      state: 'sent',
      title: `${getActorName(request.requester, viewerId)} sent the request`,
      details: formatTimestamp(request.createdAt),
    },
    ...request.steps.map((step) => buildStepEntry(step, viewerId)),
  ];
  if (request.steps.length === 0) {
    entries.push({ state: 'approved', title: 'Approved', details: 'No approval needed' });
  }
  if (request.cancelledAt) {
    entries.push({
      state: 'cancelled',
      title: request.cancelledBy
        ? `${getActorName(request.cancelledBy, viewerId)} cancelled the request`
        : 'The request was cancelled',
      details: formatTimestamp(request.cancelledAt),
      comment: request.cancellationReason,
    });
  }
  return entries;
}

function buildStepEntry(step: ApprovalStep, viewerId: string): TimelineEntry {
  const { state, approver, decidedAt, pendingSince, comment } = step;
  const role = ROLE_LABELS[step.role];

  if (approver && decidedAt) {
    const time = step.isAutomatic ? 'with the earlier step' : formatTimestamp(decidedAt);
    const title = `${getActorName(approver, viewerId)} ${state}${formatDelegator(step, viewerId)}`;
    return { state, title, details: joinDetails(role, time), comment };
  }
  if (state === 'pending') {
    const details = joinDetails(role, pendingSince && `since ${formatWeekdayDate(pendingSince)}`);
    return { state, title: `Waiting for ${describePendingCandidates(step, viewerId)}`, details };
  }
  if (state === 'waiting')
    return { state, title: `Then ${describeCandidates(step)}`, details: role };
  return { state, title: `Skipped ${describeCandidates(step)}`, details: role };
}

function formatDelegator({ onBehalfOf }: ApprovalStep, viewerId: string): string {
  if (!onBehalfOf) return '';
  return ` for ${onBehalfOf.id === viewerId ? 'you' : onBehalfOf.displayName}`;
}

function describePendingCandidates(step: ApprovalStep, viewerId: string): string {
  return step.candidates.some(({ id }) => id === viewerId) ? 'you' : describeCandidates(step);
}

function getActorName(user: UserSummary, viewerId: string): string {
  return user.id === viewerId ? 'You' : user.displayName;
}

function formatTimestamp(timestamp: string): string {
  return `${formatWeekdayDate(timestamp)}, ${formatTime(timestamp)}`;
}
