import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';

/** Returns the unsent text, or ''. `timelineId` is a conversation's ID or a thread root's ID. */
export function useDraft(timelineId: string): string {
  return useStore(useSession().draftStore, (drafts) => drafts[timelineId] ?? '');
}
