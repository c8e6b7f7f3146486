import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { MomentField } from '@/components/common/form/MomentField';
import { SignUpStep } from '@/features/account/components/SignUpStep';
import { useAccount } from '@/features/account/hooks/AccountContext';
import { birthDateSchema } from '@/lib/accountSchemas';
import { today } from '@/lib/calendar';

export function BirthdateScreen(): ReactElement {
  const { flow } = useAccount();
  const form = useForm({
    resolver: zodResolver(z.object({ birthDate: birthDateSchema(today()) })),
    defaultValues: { birthDate: '' },
  });
  const chosen = useWatch({ control: form.control, name: 'birthDate' });

  return (
    <SignUpStep
      overline="Sign-up"
      question="When were you born?"
      percentDone={50}
      form={form}
      canContinue={chosen !== ''}
      onContinue={({ birthDate }) => flow.submitBirthDate(birthDate)}
    >
      <MomentField
        name="birthDate"
        mode="date"
        label="Date of birth"
        help="The athlete’s own. It cannot be changed later."
      />
    </SignUpStep>
  );
}
