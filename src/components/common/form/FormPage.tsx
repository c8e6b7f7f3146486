import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FootBar } from '../FootBar';
import { PAGE_CLASSES, Screen } from '../Screen';
import { Button, type ButtonProps } from '../../ui/button';
import { Text } from '../../ui/text';

/** Room under the caret for the rest of its field and two lines of error. */
const BELOW_CARET = 64;

interface FormPageProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  frame?: 'stack' | 'bare';
  submit: ButtonProps;
  /** Shown above the button, where it is seen however far the page has scrolled. */
  problem?: string;
  children: ReactNode;
}

/** A page of fields. Its button rides on top of the keyboard, and the focused field stays above both. */
export function FormPage<Values extends FieldValues, Output>({
  form,
  frame,
  submit,
  problem,
  children,
}: FormPageProps<Values, Output>): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FormProvider {...form}>
      <Screen frame={frame} scroll={false}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + BELOW_CARET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          <View className={PAGE_CLASSES}>{children}</View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
          <FootBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {problem && <Text variant="error">{problem}</Text>}
            <Button {...submit} />
          </FootBar>
        </KeyboardStickyView>
      </Screen>
    </FormProvider>
  );
}
