import type { FieldErrors } from '@/services/requests/draftValidation';
import type { RequestDraft } from '@/services/requests/requestDraft';
import type { RequestFormContext, RequestFormType } from '@/services/requests/types';

/** The props that each part of the request form receives. */
export interface FormPartProps {
  draft: RequestDraft;
  type: RequestFormType;
  context: RequestFormContext;
  errors: FieldErrors;
  onChange: (changes: Partial<RequestDraft>) => void;
}
