import type { Schemas } from '@/services/api/types';

export type PushEnvelope = Schemas['NotificationEnvelope'];
export type NotificationPreview = Schemas['NotificationPreview'];

export interface LocalNotification {
  deviceId: string;
  preview: NotificationPreview;
}

/** What a notification carries. One that iOS presented by itself still holds its envelope. */
export type NotificationData = LocalNotification | PushEnvelope;

export interface PresentedNotification {
  id: string;
  deviceId: string;
  /** The ID of the conversation or request. */
  subjectId?: string | null;
}

export interface PushService {
  /** Resolves to the APNs or FCM token, or to null when none is available. */
  fetchToken(): Promise<string | null>;
  /** Has the system deliver the pushes for `token` to `onMessage`, also while the app is closed. */
  register(token: string | null): Promise<void>;
  /** Invalidates the push token, so that even an unreachable server can no longer use it. */
  unregister(): Promise<void>;
  /** Sets the handler of remote pushes. Call it at module scope: a push can start the app. */
  onMessage(handler: (envelope: PushEnvelope) => Promise<void>): void;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onNotificationPress(listener: (data: NotificationData) => void): () => void;

  hasPermission(): Promise<boolean>;
  /** Resolves to false without a prompt once the user has refused permanently. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;

  showNotification(notification: LocalNotification): Promise<void>;
  listNotifications(): Promise<PresentedNotification[]>;
  dismissNotification(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
