import type { ReactElement } from 'react';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField } from '@/components/common/form/TextField';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { bodyRule, bodyValues, readBody } from '@/features/logs/rules/body';
import { unitSymbol } from '@/lib/units';
import type { ScreenProps } from '../navigation/routes';
import { BODY } from '@/features/logs/components/kinds';

export function BodyFormScreen({ route }: ScreenProps<'BodyForm'>): ReactElement {
  const { units } = useUnits();
  return (
    <EntryForm
      kind={BODY}
      id={route.params.id}
      toValues={(before) => bodyValues(units, before)}
      toEntry={(values, before) => readBody(values, units, before)}
      rule={bodyRule(units)}
    >
      <MomentField name="date" label="Date" mode="date" />
      <NumberField
        name="heightIn"
        label={`Height (${unitSymbol('length', units)})`}
        help={units === 'imperial' ? '5 ft is 60 in, and 6 ft is 72 in.' : undefined}
        decimal
      />
      <NumberField name="weightLb" label={`Weight (${unitSymbol('weight', units)})`} decimal />
    </EntryForm>
  );
}
