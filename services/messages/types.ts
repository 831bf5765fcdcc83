import type { Schemas } from '@/services/api/types';

export type Message = Schemas['MessageResponse'];
export type Reaction = Schemas['ReactionResponse'];
export type UnreadThread = Schemas['UnreadThreadResponse'];

/** A conversation's top-level messages, or the replies of one of its threads. */
export interface Timeline {
  conversationId: string;
  threadRootId: string | null;
}

export function getTimelineId({ conversationId, threadRootId }: Timeline): string {
  return threadRootId ?? conversationId;
}
