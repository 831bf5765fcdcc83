import { type ComponentRef, useRef, useState } from 'react';

import { Button, ScreenFooter, ScrollContent, Text, TextField } from '@/components/ui';
import { useNativeServices } from '@/context/AppServicesContext';
import { describeEnrollmentError } from '@/services/servers/describeEnrollmentError';
import { type EnrollmentInput, parseEnrollmentInput } from '@/services/servers/enrollmentInput';

interface EnrollmentFormProps {
  isSubmitting: boolean;
  submitError: Error | null;
  onSubmit: (input: EnrollmentInput) => void;
  /** Absent when the camera may not be used. */
  onOpenScanner?: () => void;
}

export function EnrollmentForm({
  isSubmitting,
  submitError,
  onSubmit,
  onOpenScanner,
}: EnrollmentFormProps) {
  const { network } = useNativeServices();
  const codeInputRef = useRef<ComponentRef<typeof TextField>>(null);
  const [host, setHost] = useState('');
  const [code, setCode] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const parsed = parseEnrollmentInput({ host, code }, network.allowsCleartext);
  const errors = (wasSubmitted && parsed.errors) || describeEnrollmentError(submitError);

  function submitForm() {
    setWasSubmitted(true);
    if (parsed.input) onSubmit(parsed.input);
  }

  return (
    <>
      <ScrollContent>
        <Text variant="preview" color="secondary">
          You will find the address and your code in your company&apos;s portal, under Security ›
          Devices.
        </Text>
        <TextField
          label="Server address"
          placeholder="work.example.com"
          value={host}
          onChangeText={setHost}
          error={errors.host}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => codeInputRef.current?.focus()}
        />
        <TextField
          ref={codeInputRef}
          label="Enrollment code"
          placeholder="ABCDE-23456"
          value={code}
          onChangeText={setCode}
          error={errors.code}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Submit" isLoading={isSubmitting} onPress={submitForm} />
        {onOpenScanner && (
          <Button
            label="Scan QR code"
            icon="maximize"
            variant="ghost"
            size="compact"
            onPress={onOpenScanner}
          />
        )}
      </ScreenFooter>
    </>
  );
}
