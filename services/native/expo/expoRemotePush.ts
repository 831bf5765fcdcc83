import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { logError } from '@/utils/logError';
import { TaskQueue } from '@/utils/TaskQueue';

import type { PushEnvelope, PushService } from '../PushService';

const TASK_NAME = 'remote-push';
// APNs never answers a phone that has no internet access.
const TOKEN_TIMEOUT_MS = 5000;

// Without the queue, a registration could receive the token that is being deleted.
const tokenQueue = new TaskQueue();

/** The part of `PushService` that depends on APNs or FCM. */
type RemotePush = Pick<PushService, 'fetchToken' | 'register' | 'unregister' | 'onMessage'>;

export const expoRemotePush: RemotePush = {
  fetchToken: () => tokenQueue.enqueue(fetchPushToken),

  async register(token) {
    if (token !== null) await Notifications.registerTaskAsync(TASK_NAME);
  },

  unregister: () => tokenQueue.enqueue(deletePushToken),

  onMessage(handler) {
    async function handlePayload(payload: unknown) {
      if (isEnvelope(payload)) await handler(payload);
    }

    // Android runs the task for every push, also in the foreground; iOS only for a revocation.
    defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data: push }) => {
      if ('data' in push) await handlePayload(Platform.OS === 'ios' ? push.data.body : push.data);
    });

    // Asked only in the foreground, where `handler` replaces a push with a local notification.
    Notifications.setNotificationHandler({
      async handleNotification({ request: { content } }) {
        if (Platform.OS === 'ios') handlePayload(content.data).catch(logError);
        const isLocal = content.data?.preview !== undefined;
        return {
          shouldShowBanner: isLocal,
          shouldShowList: isLocal,
          shouldPlaySound: isLocal,
          shouldSetBadge: false,
        };
      },
    });
  },
};

function fetchPushToken(): Promise<string | null> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync().then(
      (token) => resolve(token.data),
      // The call rejects on an Android build without push configuration.
      () => resolve(null),
    );
  });
}

async function deletePushToken(): Promise<void> {
  if (await fetchPushToken()) await Notifications.unregisterForNotificationsAsync();
}

function isEnvelope(payload: unknown): payload is PushEnvelope {
  return typeof payload === 'object' && payload !== null && 'ciphertext' in payload;
}
