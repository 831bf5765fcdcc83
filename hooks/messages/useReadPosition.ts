import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import type { ReadPosition } from '@/services/messages/timelineRows';
import { onForeground } from '@/utils/appState';

/** Holds the read position from when the screen opened or the app returned to the foreground. */
export function useReadPosition(lastReadSequenceNumber: number): ReadPosition {
  const { userId } = useSession();
  const [position, setPosition] = useState(() => createPosition(userId, lastReadSequenceNumber));
  const updatePosition = useEffectEvent(() =>
    setPosition(createPosition(userId, lastReadSequenceNumber)),
  );

  useEffect(() => onForeground(() => updatePosition()), []);

  return position;
}

function createPosition(userId: string, lastReadSequenceNumber: number): ReadPosition {
  return { userId, lastReadSequenceNumber, openedAtMs: Date.now() };
}
