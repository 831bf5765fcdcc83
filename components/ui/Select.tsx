import { Picker } from '@react-native-picker/picker';
import { type PropsWithChildren, useState } from 'react';
import { Platform, View } from 'react-native';

import { createStylesHook, fontFamilies } from '@/theme';

import type { ChoiceProps } from './FilterPills';
import { Touchable } from './Touchable';
import { WheelSheet } from './WheelSheet';

export interface SelectProps<Value extends string> extends ChoiceProps<Value>, PropsWithChildren {
  label: string;
}

/** Opens the platform's picker when `children`, which show the selected value, are pressed. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DropdownSelect {...props} />;
}

function WheelSelect<Value extends string>(props: SelectProps<Value>) {
  const { label, options, selectedValue, onSelect, children } = props;
  const styles = useStyles();
  // Null while the sheet is closed.
  const [wheelValue, setWheelValue] = useState<Value | null>(null);

  function confirmValue(value: Value) {
    setWheelValue(null);
    onSelect(value);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setWheelValue(selectedValue)}
      >
        {children}
      </Touchable>
      {wheelValue !== null && (
        <WheelSheet
          title={label}
          onConfirm={() => confirmValue(wheelValue)}
          onClose={() => setWheelValue(null)}
        >
          <Picker
            accessibilityLabel={`${label} options`}
            selectedValue={wheelValue}
            onValueChange={(value) => setWheelValue(value)}
            itemStyle={styles.wheelItem}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </WheelSheet>
      )}
    </>
  );
}

function DropdownSelect<Value extends string>(props: SelectProps<Value>) {
  const { label, options, selectedValue, onSelect, children } = props;
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        mode="dropdown"
        accessibilityLabel={label}
        selectedValue={selectedValue}
        onValueChange={(value) => onSelect(value)}
        style={styles.dropdown}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} style={styles.dropdownItem} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheelItem: { color: colors.heading, fontFamily: fontFamilies.regular },
  // The closed picker cannot be styled, so it covers `children` unseen. TalkBack skips opacity 0.
  dropdown: { position: 'absolute', width: '100%', height: '100%', opacity: 0.005 },
  dropdownItem: { color: colors.body, backgroundColor: colors.card },
}));
