import { useCallback } from 'react';

import { AttachmentField } from '@/components/requests/form/AttachmentField';
import { CategoryStep } from '@/components/requests/form/CategoryStep';
import { FlowHeader } from '@/components/requests/form/FlowHeader';
import { RequestForm } from '@/components/requests/form/RequestForm';
import { StepSkeleton } from '@/components/requests/form/StepContent';
import { TypeStep } from '@/components/requests/form/TypeStep';
import { Dialog, ErrorState, Screen } from '@/components/ui';
import { useRequestFlow } from '@/hooks/requests/useRequestFlow';
import { useRequestFormContext } from '@/hooks/requests/useRequestFormContext';
import { useSubmitRequest } from '@/hooks/requests/useSubmitRequest';
import { buildRequestFields, type RequestDraft } from '@/services/requests/requestDraft';
import type { RequestFormContext, RequestFormType } from '@/services/requests/types';

import type { ScreenProps } from '../navigation/types';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>) {
  const contextQuery = useRequestFormContext();
  const { submission, progressByFileId } = useSubmitRequest();
  const flow = useRequestFlow();
  const { step, draft, setDraft, pickedFiles } = flow;
  const { isError: hasSubmitFailed, reset: resetSubmission } = submission;

  const changeDraft = useCallback(
    (changes: Partial<RequestDraft>) => {
      if (hasSubmitFailed) resetSubmission();
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    },
    [hasSubmitFailed, resetSubmission, setDraft],
  );

  function selectType(type: RequestFormType) {
    if (hasSubmitFailed) resetSubmission();
    flow.selectType(type);
  }

  function submitDraft(type: RequestFormType) {
    submission.mutate(
      { fields: buildRequestFields(draft, type), files: pickedFiles.files },
      { onSuccess: ({ id }) => navigation.replace('RequestDetail', { requestId: id }) },
    );
  }

  function renderStep(context: RequestFormContext) {
    if (step.number === 1) {
      return <CategoryStep types={context.types} onSelect={flow.selectCategory} />;
    }
    if (step.number === 2) {
      return <TypeStep category={step.category} context={context} onSelect={selectType} />;
    }
    // HR can edit or archive the selected type while the form is open.
    const type = context.types.find(({ id }) => id === step.type.id) ?? step.type;
    return (
      <RequestForm
        draft={draft}
        type={type}
        context={context}
        attachmentField={
          <AttachmentField
            pickedFiles={pickedFiles}
            progressByFileId={progressByFileId}
            isSubmitting={submission.isPending}
          />
        }
        isBusy={submission.isPending || pickedFiles.isPicking}
        submitError={submission.error}
        onChange={changeDraft}
        onSelectType={selectType}
        onSubmit={() => submitDraft(type)}
      />
    );
  }

  return (
    <Screen>
      <FlowHeader step={step} />
      {contextQuery.isPending && <StepSkeleton />}
      {contextQuery.isLoadingError && (
        <ErrorState error={contextQuery.error} onRetry={contextQuery.refetch} />
      )}
      {contextQuery.data && renderStep(contextQuery.data)}
      {flow.isConfirmingDiscard && (
        <Dialog
          title="Discard this request?"
          message="What you entered won't be saved."
          closeLabel="Keep editing"
          confirmAction={{ label: 'Discard', variant: 'danger', onPress: flow.confirmDiscard }}
          onClose={flow.cancelDiscard}
        />
      )}
    </Screen>
  );
}
