import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Select, type SelectProps } from './Select';
import { Text } from './Text';

/** A `Select` in the shape of a filter pill. `children` are its text. */
export function SelectPill<Value extends string>({ children, ...props }: SelectProps<Value>) {
  const styles = useStyles();
  return (
    <Select {...props}>
      <View style={styles.pill}>
        <Text variant="footnote" weight="semibold">
          {children}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
    </Select>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The margin extends the touch target to 44 dp.
    marginVertical: spacing.xs,
    paddingVertical: 9,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
}));
