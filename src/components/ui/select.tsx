import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FONTS, useThemeColors } from '@/lib/react/theme';
import type { ChoiceProps } from './segments';

/** The platform's own picker: a wheel on iOS, a menu on Android and web. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useThemeColors();
  const type = { color: colors.foreground, fontFamily: FONTS.normal, fontSize: 16 };
  const menu = { ...type, minHeight: 48, backgroundColor: colors.background };
  return (
    <View className="overflow-hidden rounded-lg border border-input web:px-2">
      <Picker<Value>
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        mode="dropdown"
        dropdownIconColor={colors.foreground}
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
