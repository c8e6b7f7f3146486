import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { COLORS, FONTS } from '@/lib/theme';
import type { ChoiceProps } from './segments';

/** The platform's own picker: a wheel on iOS, a menu on Android and web. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const type = { color: COLORS.ink, fontFamily: FONTS.normal, fontSize: 16 };
  const menu = { ...type, minHeight: 48, backgroundColor: COLORS.panel };
  return (
    <View className="overflow-hidden rounded-lg border border-edge bg-panel web:px-2">
      <Picker<Value>
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        mode="dropdown"
        dropdownIconColor={COLORS.ink}
        style={Platform.OS === 'ios' ? undefined : menu}
        itemStyle={{ ...type, height: 120 }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}
