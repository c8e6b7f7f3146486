import type { ReactElement } from 'react';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField, TextField } from '@/components/common/form/TextField';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { PAIN_HELP } from '@/lib/logTerms';
import { readRehab, rehabRule, rehabValues } from '@/features/logs/rules/rehab';
import type { ScreenProps } from '../navigation/routes';
import { rehabOf } from '@/features/logs/components/kinds';

export function RehabFormScreen({ route }: ScreenProps<'RehabForm'>): ReactElement {
  const { injuryId, span, id } = route.params;
  return (
    <EntryForm
      kind={rehabOf(injuryId)}
      id={id}
      toValues={rehabValues}
      toEntry={readRehab}
      rule={(setting) => rehabRule(span, setting)}
    >
      <MomentField name="date" label="Date" mode="date" />
      <NumberField name="durationMin" label="Minutes" />
      <NumberField name="painAfter" label="Pain after" help={PAIN_HELP} />
      <TextField name="notes" label="Notes (optional)" multiline />
    </EntryForm>
  );
}
