import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import type { NotificationPreview } from '@/services/native/PushService';
import type { EmployeeRequest } from '@/services/requests/types';
import { isInstantAfter } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

/** Fetches the steps that became the user's to decide, and the user's outcomes, after `since`. */
export async function fetchRequestEvents(
  api: ApiClient,
  since: string,
): Promise<NotificationPreview[]> {
  const [approvals, ownRequests] = await Promise.all([
    readData(api.GET('/approvals', { params: { query: { status: 'pending' } } })),
    readData(api.GET('/requests')),
  ]);

  return [
    ...approvals.items
      .filter(({ steps }) => steps.some((step) => isInstantAfter(step.pendingSince, since)))
      .map(buildApprovalPreview),
    ...ownRequests.items
      .filter(({ status }) => status === 'approved' || status === 'rejected')
      .filter(({ steps }) => steps.some((step) => isInstantAfter(step.decidedAt, since)))
      .map(buildOutcomePreview),
  ];
}

export function getRequestEventKey({ type, requestId }: NotificationPreview): string {
  return `${type}.${requestId}`;
}

function buildApprovalPreview(request: EmployeeRequest): NotificationPreview {
  const title = `${request.requester.displayName} needs your approval`;
  return { type: 'approval', title, body: formatSummary(request), requestId: request.id };
}

function buildOutcomePreview(request: EmployeeRequest): NotificationPreview {
  const title = `Your request was ${request.status}`;
  return { type: 'request', title, body: formatSummary(request), requestId: request.id };
}

function formatSummary(request: EmployeeRequest): string {
  const dates = formatDateRange(getDateRange(request));
  return joinDetails(request.type.label, dates, formatCount(request.days, 'day'));
}
