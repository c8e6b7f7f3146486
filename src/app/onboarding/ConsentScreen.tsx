import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/common/form/ChoiceField';
import { TextField } from '@/components/common/form/TextField';
import { Bullets } from '@/features/account/components/Bullets';
import { SignUpStep } from '@/features/account/components/SignUpStep';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { CONSENT_SUMMARY } from '@/features/account/rules/parentInfo';
import { useAccount } from '@/features/account/hooks/AccountContext';
import { guardianSchema } from '@/lib/accountSchemas';
import { hasLetter } from '@/lib/visibleText';

const RELATIONSHIP_OPTIONS = [
  { value: 'parent', label: 'Parent' },
  { value: 'guardian', label: 'Guardian' },
];

export function ConsentScreen(): ReactElement {
  const { flow } = useAccount();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(guardianSchema),
    defaultValues: { guardianName: '', relationship: 'parent', contactEmail: '', consented: false },
  });
  const [name, consented] = useWatch({ control: form.control, name: ['guardianName', 'consented'] });

  return (
    <SignUpStep
      overline="Sign-up · under 18"
      question="Does a parent or guardian consent?"
      percentDone={85}
      form={form}
      canContinue={consented && hasLetter(name)}
      onContinue={(guardian) => flow.submitConsent(guardian)}
    >
      <Text className="text-ink-faint">
        Under 18, one of them must read this and fill in the form below it.
      </Text>
      <Card>
        <Bullets points={CONSENT_SUMMARY} />
        <Button
          label="Read Parent Info"
          variant="outline"
          onPress={() => navigation.navigate('ParentInfo')}
        />
      </Card>
      <TextField
        name="guardianName"
        label="Parent or guardian’s name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField name="relationship" label="Relationship" options={RELATIONSHIP_OPTIONS} segmented />
      <TextField
        name="contactEmail"
        label="Contact email (optional)"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Checkbox
        label="I consent to this athlete using the app as described above"
        checked={consented}
        onCheckedChange={(checked) => form.setValue('consented', checked)}
      />
    </SignUpStep>
  );
}
