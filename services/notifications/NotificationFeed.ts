import { AppState } from 'react-native';

import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import type { NotificationPreview, PushEnvelope, PushService } from '@/services/native/PushService';
import type { ServerProfile } from '@/services/servers/profileStore';
import type { ServerManager } from '@/services/servers/ServerManager';
import type { ServerSession } from '@/services/servers/ServerSession';
import type { AppStores } from '@/services/storage/appStores';
import { onAppStateChange } from '@/utils/appState';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { logError } from '@/utils/logError';

import { findNotifyingProfile } from './findNotifyingProfile';
import { fetchMissedMessages } from './missedMessages';
import type { NotificationCenter } from './NotificationCenter';
import { advanceLastMessageAt, findRegistration, updateRegistration } from './registrationStore';
import {
  appendRequestEventKeys,
  fetchRequestEvents,
  getRequestEventKey,
  summarizeApprovals,
} from './requestEvents';

/** The route without a gateway: the socket's envelopes, and a periodic check for missed ones. */
export class NotificationFeed {
  constructor(
    private readonly pushService: PushService,
    private readonly stores: AppStores,
    private readonly serverManager: ServerManager,
    private readonly notificationCenter: NotificationCenter,
  ) {}

  /** Listens to each session that opens from now on. Returns the stop function. */
  start(): () => void {
    return combineSubscriptions([
      this.serverManager.sessionStore.subscribe((session) => {
        if (session) this.listenToSession(session);
      }),
      onAppStateChange(() => void this.updateBadge().catch(logUnexpectedError)),
    ]);
  }

  /** Notifies of what happened since the last check or socket event. */
  async notifyOfMissedEvents(): Promise<void> {
    const profile = findNotifyingProfile(this.stores);
    const registration = profile && findRegistration(this.stores.registrationStore, profile.id);
    if (!registration || registration.usesGateway) return;

    await Promise.all([
      this.notifyOfMessages(profile, registration.lastMessageAt),
      this.notifyOfRequests(profile, registration.registeredAt),
    ]);
  }

  async updateBadge(): Promise<void> {
    // The icon is not visible from inside the app, so its badge is set when the user leaves.
    if (AppState.currentState === 'active') return;
    const profile = findNotifyingProfile(this.stores);
    await this.pushService.setBadgeCount(profile ? await this.fetchBadgeCount(profile) : 0);
  }

  private async notifyOfMessages(profile: ServerProfile, since: string): Promise<void> {
    const api = this.serverManager.clients.getClient(profile);
    const messages = await fetchMissedMessages(api, { userId: profile.userId, since });
    if (messages.length === 0) return;

    const { isPaused } = await readData(api.GET('/me/leave-settings'));
    for (const { sentAt, preview } of messages) {
      if (!isPaused) {
        await this.notificationCenter.showNotification({ deviceId: profile.deviceId, preview });
      }
      await advanceLastMessageAt(this.stores.registrationStore, profile.id, sentAt);
    }
  }

  private async notifyOfRequests(profile: ServerProfile, since: string): Promise<void> {
    const { registrationStore } = this.stores;
    const previews = await fetchRequestEvents(this.serverManager.clients.getClient(profile), since);

    // Read after the fetch, during which the socket may have delivered some of these events.
    const notifiedKeys = findRegistration(registrationStore, profile.id)?.requestEventKeys ?? [];
    const newPreviews = previews.filter((item) => !notifiedKeys.includes(getRequestEventKey(item)));
    for (const preview of summarizeApprovals(newPreviews)) {
      await this.notificationCenter.showNotification({ deviceId: profile.deviceId, preview });
    }
    await this.recordRequestEvents(profile.id, previews);
  }

  private async fetchBadgeCount(profile: ServerProfile): Promise<number> {
    const api = this.serverManager.clients.getClient(profile);
    const [{ totalUnreadCount }, pendingApprovals] = await Promise.all([
      readData(api.GET('/conversations/unread-count')),
      readData(api.GET('/approvals', { params: { query: { status: 'pending' } } })),
    ]);
    return totalUnreadCount + pendingApprovals.totalCount;
  }

  /** The listeners end when the session closes its socket. */
  private listenToSession(session: ServerSession): void {
    const { serverId, realtime } = session;
    const { registrationStore } = this.stores;
    realtime.on('message.created', ({ sentAt }) => {
      advanceLastMessageAt(registrationStore, serverId, sentAt).catch(logError);
    });
    realtime.on('notification.created', (envelope) => {
      this.handleSocketEnvelope(session, envelope).catch(logUnexpectedError);
    });
  }

  private async handleSocketEnvelope(
    { serverId, api }: ServerSession,
    envelope: PushEnvelope,
  ): Promise<void> {
    const preview = await this.notificationCenter.handleEnvelope(envelope);
    const registration = findRegistration(this.stores.registrationStore, serverId);
    if (preview?.requestId) {
      await this.recordRequestEvents(serverId, [preview]);
    } else if (registration && preview?.type === 'approval') {
      // A summary does not name the requests that it announces.
      const previews = await fetchRequestEvents(api, registration.registeredAt);
      const approvals = previews.filter(({ type }) => type === 'approval');
      await this.recordRequestEvents(serverId, approvals);
    }
    await this.updateBadge();
  }

  /** Keeps the periodic check from announcing `previews` again. */
  private async recordRequestEvents(
    serverId: string,
    previews: NotificationPreview[],
  ): Promise<void> {
    const { registrationStore } = this.stores;
    const keys = findRegistration(registrationStore, serverId)?.requestEventKeys ?? [];
    const requestEventKeys = appendRequestEventKeys(keys, previews);
    await updateRegistration(registrationStore, serverId, { requestEventKeys });
  }
}
