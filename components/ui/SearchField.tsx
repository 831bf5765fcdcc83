import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ placeholder = 'Search', ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          iconSize={18}
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
