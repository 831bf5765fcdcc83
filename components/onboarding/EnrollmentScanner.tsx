import { useRef, useState } from 'react';

import { Button, Notice, ScreenFooter } from '@/components/ui';
import { useNativeServices } from '@/context/AppServicesContext';
import { describeError } from '@/services/api/describeError';
import {
  type EnrollmentInput,
  parseEnrollmentInput,
  parseQrPayload,
} from '@/services/servers/enrollmentInput';

const FOREIGN_QR_MESSAGE = "This QR code isn't a Staffroom enrollment code.";

interface EnrollmentScannerProps {
  isSubmitting: boolean;
  submitError: Error | null;
  onSubmit: (input: EnrollmentInput) => void;
  onClearError: () => void;
  onOpenForm: () => void;
}

export function EnrollmentScanner({
  isSubmitting,
  submitError,
  onSubmit,
  onClearError,
  onOpenForm,
}: EnrollmentScannerProps) {
  const { network, qrScanner } = useNativeServices();
  // The camera reports a code on every frame, and the server rate-limits failed submissions.
  const lastPayloadRef = useRef<string>(null);
  const [payloadError, setPayloadError] = useState<string>();

  function handleScan(payload: string) {
    if (isSubmitting || payload === lastPayloadRef.current) return;
    lastPayloadRef.current = payload;

    const scanned = parseQrPayload(payload);
    const parsed = scanned && parseEnrollmentInput(scanned, network.allowsCleartext);
    setPayloadError(parsed?.input ? undefined : (parsed?.errors?.host ?? FOREIGN_QR_MESSAGE));
    if (parsed?.input) onSubmit(parsed.input);
  }

  function resumeScanning() {
    lastPayloadRef.current = null;
    onClearError();
  }

  const errorMessage = payloadError ?? (submitError && describeError(submitError));
  return (
    <>
      <qrScanner.View onScan={handleScan} />
      <ScreenFooter>
        {isSubmitting && <Notice tone="accent" icon="loader" message="Checking your code…" />}
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {submitError && <Button label="Scan again" onPress={resumeScanning} />}
        <Button label="Type code" icon="edit-3" variant="secondary" onPress={onOpenForm} />
      </ScreenFooter>
    </>
  );
}
