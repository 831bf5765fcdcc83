import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { usePickedFiles } from '@/hooks/attachments/usePickedFiles';
import { adaptDraftToType, EMPTY_DRAFT, hasTypedText } from '@/services/requests/requestDraft';
import type { RequestCategory, RequestFormType } from '@/services/requests/types';

export type FlowStep =
  { number: 1 } | { number: 2; category: RequestCategory } | { number: 3; type: RequestFormType };

/**
 * Holds the step and the draft of a new request. The header's button, Android's back button and
 * iOS's swipe each go back one step, and leaving with unsaved content needs a confirmation.
 */
export function useRequestFlow() {
  const navigation = useNavigation();
  const [step, setStep] = useState<FlowStep>({ number: 1 });
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const pickedFiles = usePickedFiles();
  const hasUnsavedContent = hasTypedText(draft) || pickedFiles.files.length > 0;

  usePreventRemove(step.number > 1 || hasUnsavedContent, ({ data: { action } }) => {
    // A submitted request replaces this screen with its detail screen.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else if (step.number === 3) setStep({ number: 2, category: step.type.category });
    else if (step.number === 2) setStep({ number: 1 });
    else setBlockedAction(action);
  });

  function selectType(type: RequestFormType) {
    setStep({ number: 3, type });
    setDraft(adaptDraftToType(draft, type));
  }

  return {
    step,
    draft,
    setDraft,
    pickedFiles,
    selectCategory: (category: RequestCategory) => setStep({ number: 2, category }),
    selectType,
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard: () => blockedAction && navigation.dispatch(blockedAction),
    cancelDiscard: () => setBlockedAction(null),
  };
}
