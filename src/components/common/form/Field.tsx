import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';

/** Fields find their form through react-hook-form's provider, which `FormPage` supplies. */
export interface FieldProps {
  name: string;
  label: string;
  help?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or help below. */
export function Field({ label, help, error, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <Text variant="error">{error}</Text> : help && <Text variant="help">{help}</Text>}
    </View>
  );
}
