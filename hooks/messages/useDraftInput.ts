import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { saveDraft } from '@/services/messages/draftStore';
import { logError } from '@/utils/logError';

/** Holds a composer's text, starting from the timeline's draft and saving each change to it. */
export function useDraftInput(timelineId: string): [string, (text: string) => void] {
  const { draftStore } = useSession();
  const [text, setText] = useState(draftStore.getState()[timelineId] ?? '');

  function changeText(nextText: string) {
    setText(nextText);
    saveDraft(draftStore, timelineId, nextText).catch(logError);
  }

  return [text, changeText];
}
