import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NativeServices } from '@/services/native/NativeServices';
import type {
  LocalNotification,
  NotificationData,
  NotificationPreview,
  PushEnvelope,
} from '@/services/native/PushService';
import type { ServerProfile } from '@/services/servers/profileStore';
import type { ServerManager } from '@/services/servers/ServerManager';
import type { AppStores } from '@/services/storage/appStores';
import { logError } from '@/utils/logError';

import { decryptPreview } from './decryptPreview';
import { dismissNotifications } from './dismissNotifications';
import { getSubjectId, isSameTarget, type NotificationTarget } from './notificationTarget';

interface NotificationPress {
  serverId: string;
  target: NotificationTarget;
}

/** Decides which notifications are shown, and handles a press on one. */
export class NotificationCenter {
  /** A press whose target has not been opened yet, as during a launch or behind the lock. */
  readonly pendingPressStore = createStore<NotificationPress | null>(() => null);
  private visibleTarget: NotificationTarget | null = null;

  constructor(
    private readonly nativeServices: NativeServices,
    private readonly stores: AppStores,
    private readonly serverManager: ServerManager,
  ) {}

  /** Listens for presses. Returns the stop function. */
  start(): () => void {
    return this.nativeServices.pushService.onNotificationPress((data) => {
      this.handlePress(data).catch(logError);
    });
  }

  /** Sets what the user is looking at, which then needs no notification. */
  setVisibleTarget(target: NotificationTarget | null): void {
    this.visibleTarget = target;
    if (!target) return;
    dismissNotifications(
      this.nativeServices.pushService,
      ({ subjectId }) => subjectId === getSubjectId(target),
    ).catch(logError);
  }

  /** Handles an envelope from either route. Resolves to its preview if its server is saved. */
  async handleEnvelope(envelope: PushEnvelope): Promise<NotificationPreview | null> {
    const { deviceId } = envelope;
    const profile = this.findDeviceProfile(deviceId);
    if (!profile) return null;

    const preview = await decryptPreview(envelope, this.nativeServices.secureStore);
    if (preview.type === 'revocation') await this.serverManager.handleRevocation(profile.id);
    await this.showNotification({ deviceId, preview });
    return preview;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    const { pushService } = this.nativeServices;
    if ((await pushService.hasPermission()) && this.shouldShow(notification)) {
      await pushService.showNotification(notification);
    }
  }

  private shouldShow({ deviceId, preview }: LocalNotification): boolean {
    if (!this.stores.settingsStore.getState().notificationsOn) return false;
    // In the foreground a dialog reports the revocation.
    if (preview.type === 'revocation') return AppState.currentState !== 'active';
    if (this.visibleTarget && isSameTarget(preview, this.visibleTarget)) return false;
    return this.findDeviceProfile(deviceId)?.isActive === true;
  }

  private async handlePress(data: NotificationData): Promise<void> {
    const profile = this.findDeviceProfile(data.deviceId);
    if (!profile) return;
    const { secureStore } = this.nativeServices;
    const target = 'preview' in data ? data.preview : await decryptPreview(data, secureStore);
    if (target.type === 'revocation') return this.serverManager.handleRevocation(profile.id);

    await this.serverManager.activateServer(profile.id);
    this.pendingPressStore.setState({ serverId: profile.id, target });
  }

  private findDeviceProfile(deviceId: string): ServerProfile | undefined {
    const profiles = this.stores.profileStore.getState();
    return profiles.find((profile) => profile.deviceId === deviceId && profile.status === 'active');
  }
}
