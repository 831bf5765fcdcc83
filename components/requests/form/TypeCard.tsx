import { StyleSheet, View } from 'react-native';

import { FieldError, ListRow, RowGroup, Select } from '@/components/ui';
import { describeRoute } from '@/services/approvals/describeRoute';
import type { RequestFormType } from '@/services/requests/types';
import { rowPadding } from '@/theme';

import { DetailRow } from '../DetailRow';
import { RequestTypeTile } from '../RequestTypeTile';
import type { FormPartProps } from './formProps';

interface TypeCardProps extends FormPartProps {
  onSelectType: (type: RequestFormType) => void;
}

export function TypeCard({ type, context, errors, onSelectType }: TypeCardProps) {
  const offeredTypes = context.types.filter(({ category }) => category === type.category);
  // A picker must list its selected value, also when that type was archived a moment ago.
  const types = offeredTypes.includes(type) ? offeredTypes : [type, ...offeredTypes];

  return (
    <RowGroup>
      <View>
        <Select
          label="Type"
          options={types.map(({ id, label }) => ({ value: id, label }))}
          selectedValue={type.id}
          onSelect={(typeId) => onSelectType(types.find(({ id }) => id === typeId) ?? type)}
        >
          <ListRow
            leading={<RequestTypeTile type={type} size={32} />}
            title={type.label}
            value="Change"
          />
        </Select>
        {errors.type !== undefined && (
          <View style={styles.error}>
            <FieldError message={errors.type} />
          </View>
        )}
      </View>
      <DetailRow label="Who approves" text={describeRoute(type.route)} error={errors.approvers} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  error: { ...rowPadding, paddingTop: 0 },
});
