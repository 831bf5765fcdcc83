import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/createApiClient';
import { hasErrorCode } from '@/services/api/errors';
import { logUnexpectedError } from '@/services/api/logUnexpectedError';
import { readData } from '@/services/api/readData';
import type { Schemas, ServerEvents } from '@/services/api/types';
import { refreshQueries, updateQueries } from '@/services/cache/cacheUpdates';
import { flattenPages } from '@/services/cache/pagination';
import { queryKeys } from '@/services/cache/queryKeys';
import type { RealtimeConnection } from '@/services/realtime/RealtimeConnection';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

import { applyMessage, isOutdated, removeFromPages, storeInPages } from './conversationUpdates';
import type { Conversation, ConversationPages } from './types';

/** Keeps every cached copy of a conversation current: in the lists, and in its own query. */
export class ConversationCache {
  /** The fetches in flight, by conversation ID. A change during a fetch makes it repeat. */
  private readonly refreshes = new Map<string, { isStale: boolean }>();

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly userId: string,
  ) {}

  /** Returns the unsubscribe function. */
  subscribeToEvents(realtime: RealtimeConnection): () => void {
    return combineSubscriptions([
      realtime.on('conversation.updated', (event) => this.handleConversationEvent(event)),
      realtime.on('message.created', (message) => this.storeMessage(message)),
      realtime.on('message.updated', (message) => this.storeMessage(message)),
      realtime.on('reaction.changed', (message) => this.storeMessage(message)),
    ]);
  }

  /** Evicts the cached copies when the user is no longer a member. */
  async fetchConversation(conversationId: string): Promise<Conversation> {
    const params = { path: { conversation_id: conversationId } };
    try {
      return await readData(this.api.GET('/conversations/{conversation_id}', { params }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) this.evictConversation(conversationId);
      throw error;
    }
  }

  /** Returns the most recently fetched copy. */
  findConversation(conversationId: string): Conversation | undefined {
    const cache = this.queryClient.getQueryCache();
    return [
      ...cache.findAll({ queryKey: queryKeys.conversation(conversationId) }),
      ...cache.findAll({ queryKey: queryKeys.conversationLists }),
    ]
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .flatMap(({ state }) => (state.data as Conversation | ConversationPages | undefined) ?? [])
      .flatMap((data) => ('pages' in data ? flattenPages(data) : data))
      .find(({ id }) => id === conversationId);
  }

  /** Stores a response or an event. One that is older than the cached copy is fetched again. */
  storeConversation(conversation: Conversation): void {
    if (isOutdated(conversation, this.findConversation(conversation.id))) {
      void this.refreshConversation(conversation.id);
    } else {
      this.invalidateRefresh(conversation.id);
      this.writeConversation(conversation);
    }
  }

  storeMessage(message: Schemas['MessageResponse']): void {
    const cached = this.findConversation(message.conversationId);
    if (cached) this.storeConversation(applyMessage(cached, message, this.userId));
    // After a deletion or a missed revision, only the server knows the preview and the count.
    const hasMissedRevision = cached !== undefined && message.revision > cached.revision + 1;
    if (!cached || message.deletedAt || hasMissedRevision) {
      void this.refreshConversation(message.conversationId);
    }
    if (hasMissedRevision) {
      void refreshQueries(this.queryClient, queryKeys.messages(message.conversationId));
    }
  }

  removeConversation(conversationId: string): void {
    this.invalidateRefresh(conversationId);
    this.evictConversation(conversationId);
    void refreshQueries(this.queryClient, queryKeys.conversation(conversationId));
  }

  private handleConversationEvent(event: ServerEvents['conversation.updated']): void {
    if (!event.isMember) this.removeConversation(event.conversationId);
    else if (event.conversation) this.storeConversation(event.conversation);
    else void this.refreshConversation(event.conversationId);
  }

  private async refreshConversation(conversationId: string): Promise<void> {
    if (this.refreshes.has(conversationId)) return this.invalidateRefresh(conversationId);

    const refresh = { isStale: true };
    this.refreshes.set(conversationId, refresh);
    try {
      while (refresh.isStale) {
        refresh.isStale = false;
        this.writeConversation(await this.fetchConversation(conversationId));
      }
    } catch (error) {
      // After a connection error, the session refetches everything once it is back online.
      if (!hasErrorCode(error, 'not_found')) logUnexpectedError(error);
    } finally {
      this.refreshes.delete(conversationId);
    }
  }

  private invalidateRefresh(conversationId: string): void {
    const refresh = this.refreshes.get(conversationId);
    if (refresh) refresh.isStale = true;
  }

  private writeConversation(conversation: Conversation): void {
    const { id, memberCount } = conversation;
    if (memberCount !== this.findConversation(id)?.memberCount) {
      void refreshQueries(this.queryClient, queryKeys.memberLists(id));
    }
    this.updateLists((data) => storeInPages(data, conversation));
    updateQueries<Conversation>(this.queryClient, queryKeys.conversation(id), (cached) =>
      isOutdated(conversation, cached) ? cached : conversation,
    );
  }

  private evictConversation(conversationId: string): void {
    this.updateLists((data) => removeFromPages(data, conversationId));
    // Not `resetQueries`, which would restore the query's `initialData`.
    const queryKey = queryKeys.conversation(conversationId);
    this.queryClient
      .getQueryCache()
      .find({ queryKey })
      ?.setState({ data: undefined, status: 'pending' });
  }

  private updateLists(update: (data: ConversationPages) => ConversationPages): void {
    updateQueries(this.queryClient, queryKeys.conversationLists, update);
  }
}
