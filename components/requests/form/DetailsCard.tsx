import type { PropsWithChildren } from 'react';

import { RowGroup } from '@/components/ui';
import { MAX_REASON_LENGTH } from '@/services/requests/draftValidation';
import { countCharacters } from '@/utils/text';

import type { FormPartProps } from './formProps';
import { InputRow } from './InputRow';

export function DetailsCard({
  draft,
  type,
  errors,
  onChange,
  children,
}: PropsWithChildren<FormPartProps>) {
  return (
    <RowGroup>
      {type.needsDestination && (
        <InputRow
          label="Destination"
          placeholder="Where are you going?"
          autoCapitalize="words"
          returnKeyType="done"
          value={draft.destination}
          onChangeText={(destination) => onChange({ destination })}
          error={errors.destination}
        />
      )}
      <InputRow
        label="Reason"
        placeholder="Optional"
        multiline
        counter={`${countCharacters(draft.reason)}/${MAX_REASON_LENGTH}`}
        value={draft.reason}
        onChangeText={(reason) => onChange({ reason })}
        error={errors.reason}
      />
      {children}
    </RowGroup>
  );
}
