import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import type { ChoiceProps } from './FilterPills';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ options, selectedValue, onSelect }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'heading' : 'body'}
                numberOfLines={1}
                style={styles.text}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.fill },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  label: {
    paddingVertical: 9,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: 9,
  },
  selectedLabel: { backgroundColor: colors.card },
  text: { fontSize: 14, lineHeight: 20 },
}));
