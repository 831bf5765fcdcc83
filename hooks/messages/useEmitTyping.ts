import { useRef } from 'react';

import { useSession } from '@/context/SessionContext';
import type { Timeline } from '@/services/messages/types';

const EMIT_INTERVAL_MS = 3000;

/** Returns a function that emits a `typing` event for `timeline`, at most once in 3 s. */
export function useEmitTyping(timeline: Timeline): () => void {
  const { realtime } = useSession();
  const lastEmitTimeMs = useRef(0);

  return () => {
    if (Date.now() - lastEmitTimeMs.current < EMIT_INTERVAL_MS) return;
    lastEmitTimeMs.current = Date.now();
    realtime.emit('typing', timeline);
  };
}
