import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type {
  LocalNotification,
  NotificationData,
  PresentedNotification,
  PushEnvelope,
  PushService,
} from '@/services/native/PushService';
import type { SecureStore } from '@/services/native/SecureStore';
import { getSubjectId } from '@/services/notifications/notificationTarget';
import { ACTIVE_DEVICE_ID_KEY } from '@/services/storage/storageKeys';

import { createScriptedEnvelope, type PushScriptName } from './pushScripts';

export interface FakeNotification extends LocalNotification {
  id: string;
}

/** An in-memory notification tray, and a source of scripted pushes. */
export class FakePushService implements PushService {
  readonly trayStore = createStore<FakeNotification[]>(() => []);
  readonly permissionStore = createStore<boolean>(() => true);
  badgeCount = 0;
  token: string | null = null;
  registeredToken: string | null = null;
  private messageHandler: ((envelope: PushEnvelope) => Promise<void>) | null = null;
  private pressListener: ((data: NotificationData) => void) | null = null;
  private launchPress: NotificationData | null = null;

  constructor(private readonly secureStore: SecureStore) {}

  async fetchToken(): Promise<string | null> {
    return this.token;
  }

  async register(token: string | null): Promise<void> {
    this.registeredToken = token;
  }

  async unregister(): Promise<void> {
    this.registeredToken = null;
  }

  onMessage(handler: (envelope: PushEnvelope) => Promise<void>): void {
    this.messageHandler = handler;
  }

  onNotificationPress(listener: (data: NotificationData) => void): () => void {
    this.pressListener = listener;
    if (this.launchPress) listener(this.launchPress);
    this.launchPress = null;
    return () => {
      this.pressListener = null;
    };
  }

  async hasPermission(): Promise<boolean> {
    return this.permissionStore.getState();
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  /** Acts as a user who allows notifications there. */
  async openSystemSettings(): Promise<void> {
    this.permissionStore.setState(true);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.trayStore.setState((tray) => [...tray, { ...notification, id: randomUUID() }], true);
  }

  async listNotifications(): Promise<PresentedNotification[]> {
    return this.trayStore
      .getState()
      .map(({ id, deviceId, preview }) => ({ id, deviceId, subjectId: getSubjectId(preview) }));
  }

  async dismissNotification(id: string): Promise<void> {
    this.trayStore.setState((tray) => tray.filter((notification) => notification.id !== id), true);
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  async emitEnvelope(envelope: PushEnvelope): Promise<void> {
    await this.messageHandler?.(envelope);
  }

  /** Delivers a scripted push from the active server. */
  async emitScript(name: PushScriptName): Promise<void> {
    const deviceId = await this.secureStore.getItem(ACTIVE_DEVICE_ID_KEY);
    if (deviceId === null) throw new Error(`No server is active to send the script name=${name}`);
    await this.emitEnvelope(await createScriptedEnvelope(name, deviceId, this.secureStore));
  }

  /** While the app is closed, the press is kept for its next launch. */
  pressNotification(data: NotificationData): void {
    if (this.pressListener) this.pressListener(data);
    else this.launchPress = data;
  }
}
