import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeAttachmentError } from '@/services/attachments/describeAttachmentError';
import { previewDraft } from '@/services/requests/draftPreview';
import {
  type FieldErrors,
  findServerViolation,
  getFieldErrors,
  isMissingValue,
  listInputViolations,
  listPredictedViolations,
} from '@/services/requests/draftValidation';
import type { RequestFormType } from '@/services/requests/types';
import { spacing } from '@/theme';

import { DatesCard } from './DatesCard';
import { DetailsCard } from './DetailsCard';
import type { FormPartProps } from './formProps';
import { SubmitFooter } from './SubmitFooter';
import { TypeCard } from './TypeCard';

interface RequestFormProps extends Omit<FormPartProps, 'errors'> {
  attachmentField: ReactElement;
  /** True during a submit, and while picked files are being prepared. */
  isBusy: boolean;
  submitError: Error | null;
  onSelectType: (type: RequestFormType) => void;
  onSubmit: () => void;
}

export function RequestForm({
  attachmentField,
  isBusy,
  submitError,
  onSelectType,
  onSubmit,
  ...partProps
}: RequestFormProps) {
  const { draft, type, context } = partProps;
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [hasPressedSubmit, setHasPressedSubmit] = useState(false);

  const preview = previewDraft(draft, type, context);
  const inputViolations = listInputViolations(draft, type, context);
  const serverViolation = findServerViolation(submitError);
  const errors = getFieldErrors([
    ...(serverViolation ? [serverViolation] : []),
    ...inputViolations.filter((violation) => hasPressedSubmit || !isMissingValue(violation)),
    ...listPredictedViolations(preview, type, context),
  ]);

  useEffect(() => {
    if (serverViolation) scrollToErrors(scrollViewRef.current, getFieldErrors([serverViolation]));
  }, [serverViolation]);

  function validateAndSubmit() {
    setHasPressedSubmit(true);
    if (inputViolations.length === 0) onSubmit();
    else scrollToErrors(scrollViewRef.current, getFieldErrors(inputViolations));
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.lg}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <DatesCard {...partProps} errors={errors} preview={preview} />
        <DetailsCard {...partProps} errors={errors}>
          {attachmentField}
        </DetailsCard>
        <TypeCard {...partProps} errors={errors} onSelectType={onSelectType} />
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <SubmitFooter
          type={type}
          preview={preview}
          errorMessage={
            submitError && !serverViolation ? describeAttachmentError(submitError) : null
          }
          isBusy={isBusy}
          onSubmit={validateAndSubmit}
        />
      </KeyboardStickyView>
    </>
  );
}

function scrollToErrors(scrollView: ScrollView | null, errors: FieldErrors): void {
  if (errors.times || errors.dates) scrollView?.scrollTo({ y: 0 });
  else scrollView?.scrollToEnd();
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
