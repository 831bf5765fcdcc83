import type { EmployeeRequest } from '@/services/requests/types';
import { joinWords } from '@/utils/text';

import type { RouteStep } from './types';

const MAX_LISTED_NAME_COUNT = 2;

export const ROLE_LABELS: Record<RouteStep['role'], string> = {
  manager: 'Manager',
  second_manager: "Manager's manager",
  hr: 'Human resources',
  admin: 'Administrator',
  named_user: 'Approver',
};

export function describeCandidates({ candidates }: RouteStep): string {
  const names = candidates.map(({ displayName }) => displayName);
  if (names.length === 0) return 'an approver';
  if (names.length > MAX_LISTED_NAME_COUNT) return `${names[0]} or ${names.length - 1} others`;
  return joinWords(names, 'or');
}

/** Names whom the viewer acts for, if they can decide `request` only as a delegate. */
export function describeDelegation(request: EmployeeRequest, viewerId: string): string | null {
  const step = request.steps.find(({ order }) => order === request.ownStep?.order);
  if (step?.state !== 'pending' || step.candidates.some(({ id }) => id === viewerId)) return null;
  return `You're covering for ${describeCandidates(step)}`;
}

/** Names who will approve, in order. Nobody is asked twice, so nobody is named twice. */
export function describeRoute(route: RouteStep[]): string {
  if (route.length === 0) return 'No approval needed';
  return [...new Set(route.map(describeCandidates))].join(', then ');
}
