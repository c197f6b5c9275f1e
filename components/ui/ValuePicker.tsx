import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import type { Field } from './FieldRow';

export interface PickerProps<Value> extends Field {
  items: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ValuePicker<Value extends string | number>({
  label,
  items,
  value,
  onChange,
  style,
}: PickerProps<Value> & { style?: StyleProp<TextStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      // By index, because the web gives every value back as a string.
      onValueChange={(_, index) => onChange(items[index].value)}
      dropdownIconColor={colors.secondary}
      style={style}
    >
      {items.map((item) => (
        <Picker.Item
          key={item.value}
          {...item}
          color={colors.text}
          style={{ backgroundColor: colors.card }}
        />
      ))}
    </Picker>
  );
}
