import { ScrollView, View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function FilterPills<Value>({ options, selectedValue, onSelect }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text variant="footnote" weight="semibold" color={isSelected ? 'accent' : 'body'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  pill: {
    minWidth: 44,
    // The margin extends the touch target to 44 dp.
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
