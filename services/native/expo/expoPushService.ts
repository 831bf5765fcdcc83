import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getSubjectId } from '@/services/notifications/notificationTarget';

import type { NotificationData, PresentedNotification, PushService } from '../PushService';
import { expoRemotePush } from './expoRemotePush';

// Android lets the user silence each channel separately.
const CHANNEL_NAMES = {
  message: 'Messages',
  approval: 'Approvals',
  request: 'Your requests',
  revocation: 'Security',
};

export const expoPushService: PushService = {
  ...expoRemotePush,

  onNotificationPress(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const data = readNotificationData(notification);
      if (data) listener(data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannel('message');
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async showNotification({ deviceId, preview }) {
    const { type, title, body } = preview;
    await createChannel(type);
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { deviceId, preview } },
      trigger: { channelId: type },
    });
  },

  async listNotifications() {
    return (await Notifications.getPresentedNotificationsAsync()).flatMap(convertNotification);
  },

  dismissNotification: Notifications.dismissNotificationAsync,

  async setBadgeCount(count) {
    // Android derives its badge from the notifications, and a count of 0 would cancel all of them.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
};

async function createChannel(channelId: keyof typeof CHANNEL_NAMES): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Returns null for a notification that the system made, such as Android's group summary. */
function readNotificationData({ request }: Notifications.Notification): NotificationData | null {
  const { data } = request.content;
  return data?.deviceId ? (data as NotificationData) : null;
}

function convertNotification(notification: Notifications.Notification): PresentedNotification[] {
  const { identifier, content } = notification.request;
  const data = readNotificationData(notification);
  if (!data) return [];
  // The iOS extension stores the subject of a decrypted push as its thread identifier.
  const threadIdentifier = 'threadIdentifier' in content ? content.threadIdentifier : null;
  const subjectId = 'preview' in data ? getSubjectId(data.preview) : threadIdentifier;
  return [{ id: identifier, deviceId: data.deviceId, subjectId }];
}
