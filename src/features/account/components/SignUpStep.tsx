import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { showToast } from '@/lib/react/toast';
import { FadingIn } from '@/components/common/FadingIn';
import { FormPage } from '@/components/common/form/FormPage';
import { PageTitle } from '@/components/common/PageTitle';
import { describeSignUpFailure } from '../rules/wording';
import { CancelSignUpButton } from './CancelSignUpButton';

interface SignUpStepProps<Values extends FieldValues, Answer> {
  /** Names the step, above its question. */
  overline: string;
  question: string;
  percentDone: number;
  form: UseFormReturn<Values, unknown, Answer>;
  canContinue: boolean;
  /** A rejection is shown to the athlete, whose answers stay on screen. */
  onContinue: (answer: Answer) => Promise<void>;
  children: ReactNode;
}

// A toast, because some refusals end on another screen.
const showFailure = (error: unknown): void => showToast(describeSignUpFailure(error), 'error');

/** One question, under a progress line and above a Continue button. */
export function SignUpStep<Values extends FieldValues, Answer>({
  overline,
  question,
  percentDone,
  form,
  canContinue,
  onContinue,
  children,
}: SignUpStepProps<Values, Answer>): ReactElement {
  const busy = form.formState.isSubmitting;
  const proceed = form.handleSubmit((answer) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    return onContinue(answer).catch(showFailure);
  });

  return (
    <FormPage
      form={form}
      frame="bare"
      submit={{ label: 'Continue', disabled: !canContinue, busy, onPress: () => proceed() }}
    >
      <View className="-my-2 -ml-3 flex-row items-center gap-2">
        <CancelSignUpButton disabled={busy} />
        <View
          role="progressbar"
          aria-label="Sign-up"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentDone}
          className="h-1 flex-1 rounded-full bg-control"
        >
          <View className="h-1 rounded-full bg-lime" style={{ width: `${percentDone}%` }} />
        </View>
      </View>
      <FadingIn className="gap-4">
        <PageTitle title={question} overline={overline} />
        {children}
      </FadingIn>
    </FormPage>
  );
}
