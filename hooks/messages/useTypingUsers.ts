import { useEffect, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { UserSummary } from '@/services/api/types';
import { getTimelineId } from '@/services/messages/types';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

const TYPING_TIMEOUT_MS = 5000;

/** Returns the colleagues who typed in a timeline within the last 5 s and have not sent since. */
export function useTypingUsers(timelineId: string): UserSummary[] {
  const { realtime } = useSession();
  const [typingUsers, setTypingUsers] = useState<UserSummary[]>([]);

  useEffect(() => {
    const timers = new Map<string, ReturnType<typeof setTimeout>>();

    function addUser(user: UserSummary) {
      if (!timers.has(user.id)) setTypingUsers((users) => [...users, user]);
      clearTimeout(timers.get(user.id));
      timers.set(user.id, setTimeout(removeUser, TYPING_TIMEOUT_MS, user.id));
    }

    function removeUser(userId: string) {
      clearTimeout(timers.get(userId));
      if (timers.delete(userId)) setTypingUsers((users) => users.filter(({ id }) => id !== userId));
    }

    return combineSubscriptions([
      realtime.on('typing', (event) => {
        if (getTimelineId(event) === timelineId) addUser(event.user);
      }),
      realtime.on('message.created', (message) => {
        if (getTimelineId(message) === timelineId) removeUser(message.authorId);
      }),
      () => timers.forEach((timer) => clearTimeout(timer)),
    ]);
  }, [realtime, timelineId]);

  return typingUsers;
}
