import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/common/form/ChoiceField';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField, TextField } from '@/components/common/form/TextField';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { INJURY_SIDES, PAIN_HELP, SIDE_LABELS, STATUS_LABELS, type InjuryStatus } from '@/lib/logTerms';
import {
  injuryRule,
  injuryValues,
  readInjury,
  statusesAfter,
  type InjuryValues,
} from '@/features/logs/rules/injury';
import type { ScreenProps } from '../navigation/routes';
import { INJURIES } from '@/features/logs/components/kinds';

const SIDES = INJURY_SIDES.map((value) => ({ value, label: SIDE_LABELS[value] }));

function StatusFields({ saved }: { saved?: InjuryStatus }): ReactElement {
  const status = useWatch<InjuryValues, 'status'>({ name: 'status' });
  return (
    <>
      <ChoiceField
        name="status"
        label="Status"
        help={saved === 'returned' ? 'Choose Active to reopen it, which clears the return date.' : undefined}
        options={statusesAfter(saved).map((value) => ({ value, label: STATUS_LABELS[value] }))}
      />
      {status === 'returned' && <MomentField name="returnedDate" label="Return date" mode="date" />}
    </>
  );
}

export function InjuryFormScreen({ route }: ScreenProps<'InjuryForm'>): ReactElement {
  return (
    <EntryForm
      kind={INJURIES}
      id={route.params.id}
      toValues={injuryValues}
      toEntry={readInjury}
      rule={injuryRule}
      afterDelete={StackActions.popToTop()}
    >
      {(before) => (
        <>
          <StatusFields saved={before?.status} />
          <TextField name="bodyArea" label="Body area" placeholder="Ankle, hamstring, shoulder…" />
          <ChoiceField name="side" label="Side" options={SIDES} />
          <MomentField name="onsetDate" label="Onset date" mode="date" />
          <NumberField name="painLevel" label="Pain" help={PAIN_HELP} />
          <TextField name="description" label="Description (optional)" multiline />
        </>
      )}
    </EntryForm>
  );
}
