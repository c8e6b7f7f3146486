import type { ReactElement } from 'react';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField } from '@/components/common/form/TextField';
import { WhenRead } from '@/components/common/WhenRead';
import { useLatestEntry } from '@/features/logs/hooks/useEntries';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { bodyRule, bodyValues, readBody, type BodyEntry } from '@/features/logs/rules/body';
import { unitSymbol } from '@/lib/units';
import type { ScreenProps } from '../navigation/routes';
import { BODY } from '@/features/logs/components/kinds';

function BodyForm({ id, latest }: { id?: number; latest?: BodyEntry }): ReactElement {
  const { units } = useUnits();
  return (
    <EntryForm
      kind={BODY}
      id={id}
      toValues={(before) => bodyValues(units, before, latest)}
      toEntry={(values, before) => readBody(values, units, before, latest)}
      rule={(setting) => bodyRule(units, setting)}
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

export function BodyFormScreen({ route }: ScreenProps<'BodyForm'>): ReactElement {
  return (
    <WhenRead query={useLatestEntry(BODY)} padded>
      {(latest) => <BodyForm id={route.params.id} latest={latest ?? undefined} />}
    </WhenRead>
  );
}
