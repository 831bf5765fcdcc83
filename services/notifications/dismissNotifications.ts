import type { PresentedNotification, PushService } from '@/services/native/PushService';

export async function dismissNotifications(
  pushService: PushService,
  predicate: (notification: PresentedNotification) => boolean,
): Promise<void> {
  const notifications = (await pushService.listNotifications()).filter(predicate);
  await Promise.all(notifications.map(({ id }) => pushService.dismissNotification(id)));
}
