import type { NotificationPreview } from '@/services/native/PushService';

/** The conversation, thread or request that a notification opens, or that a screen shows. */
export type NotificationTarget = Pick<
  Partial<NotificationPreview>,
  'type' | 'conversationId' | 'threadRootId' | 'requestId'
>;

interface Route {
  name: string;
  params?: object;
}

export function getSubjectId(target: NotificationTarget): string | null {
  return target.conversationId ?? target.requestId ?? null;
}

export function isSameTarget(first: NotificationTarget, second: NotificationTarget): boolean {
  const getTargetId = (target: NotificationTarget) => target.threadRootId ?? getSubjectId(target);
  return getTargetId(first) === getTargetId(second);
}

export function getTargetRoute(target: NotificationTarget): Route | null {
  const { conversationId, threadRootId, requestId } = target;
  if (threadRootId) return { name: 'Thread', params: { conversationId, threadRootId } };
  if (conversationId) return { name: 'Conversation', params: { conversationId } };
  if (requestId) return { name: 'RequestDetail', params: { requestId } };
  // A summary of many approvals has no `requestId`.
  return target.type === 'approval' ? { name: 'Approvals' } : null;
}

/** Returns null for a screen that no notification opens, even if it has the same parameters. */
export function getRouteTarget(route: Route | undefined): NotificationTarget | null {
  return route?.params && getTargetRoute(route.params)?.name === route.name ? route.params : null;
}
