import type { ApiClient } from '@/services/api/createApiClient';
import { readData } from '@/services/api/readData';
import { formatDateRange, getDateRange } from '@/services/calendars/localDates';
import type { NotificationPreview } from '@/services/native/PushService';
import type { EmployeeRequest } from '@/services/requests/types';
import { isInstantAfter } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

const MAX_SEPARATE_APPROVAL_COUNT = 5;
// Many pages' worth, because a request can leave the first page and return to it.
const MAX_EVENT_KEY_COUNT = 200;

/** Fetches the steps that became the user's to decide, and the user's outcomes, after `since`. */
export async function fetchRequestEvents(
  api: ApiClient,
  since: string,
): Promise<NotificationPreview[]> {
  const [approvals, ownRequests] = await Promise.all([
    readData(
      api.GET('/approvals', { params: { query: { status: 'pending', newestFirst: true } } }),
    ),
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

/** Returns the most recent keys, which end with those of `previews`. */
export function appendRequestEventKeys(keys: string[], previews: NotificationPreview[]): string[] {
  const newKeys = previews.map(getRequestEventKey);
  const olderKeys = keys.filter((key) => !newKeys.includes(key));
  return [...olderKeys, ...newKeys].slice(-MAX_EVENT_KEY_COUNT);
}

/** Replaces many approvals with one notification, as the server does for a bulk change. */
export function summarizeApprovals(previews: NotificationPreview[]): NotificationPreview[] {
  const outcomes = previews.filter(({ type }) => type !== 'approval');
  if (previews.length - outcomes.length <= MAX_SEPARATE_APPROVAL_COUNT) return previews;
  const title = 'New requests need your approval';
  return [{ type: 'approval', title, body: 'Open Approvals to decide.' }, ...outcomes];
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
