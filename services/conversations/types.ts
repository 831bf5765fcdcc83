import type { InfiniteData } from '@tanstack/react-query';

import type { Page, Schemas } from '@/services/api/types';

export type Conversation = Schemas['ConversationResponse'];
export type ConversationPages = InfiniteData<Page<Conversation>>;
export type ConversationFilter = Schemas['ConversationFilter'];
export type NotificationLevel = Schemas['NotificationLevel'];
export type Channel = Schemas['ChannelResponse'];
export type MessageSearchResult = Schemas['MessageSearchResult'];
