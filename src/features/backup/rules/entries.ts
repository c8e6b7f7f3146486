// An entry from a file meets the rules of an edit that changes nothing, as every stored entry does.
import { z } from 'zod';
import { bodyRule } from '@/features/logs/rules/body';
import type { Setting } from '@/features/logs/rules/fieldRules';
import { gameRule } from '@/features/logs/rules/game';
import { injuryRule } from '@/features/logs/rules/injury';
import { rehabRule } from '@/features/logs/rules/rehab';
import { sleepRule } from '@/features/logs/rules/sleep';
import type { History, InjuryWithSessions } from './history';
import { storedResultRule } from './results';

/** Building a rule costs far more than using one, so the rule for new entries, which most pass, is tried first. */
function asStored<Entry, Row>(ruleFor: (setting: Setting<Entry>) => z.ZodType<Row, Entry>): z.ZodType<Row> {
  const forNew = ruleFor({});
  return z.unknown().transform((entry, context) => {
    const first = forNew.safeParse(entry);
    const checked = first.success ? first : ruleFor({ before: entry as Entry }).safeParse(entry);
    if (checked.success) return checked.data;
    for (const { path, message } of checked.error.issues) context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });
}

/** A form writes times one way, and the screens read only that. */
const time = z.iso.datetime({ offset: true, error: 'This is not a date and time' });
const sleepTimes = z.looseObject({
  bedtime: time.nullable(),
  wakeTime: time.nullable(),
  naps: z.array(z.looseObject({ start: time })),
});

const game = asStored(gameRule);
const sleep = asStored(sleepRule);
const injury = asStored(injuryRule);
const body = asStored((setting: Setting<History['body'][number]>) => bodyRule('imperial', setting));

function checkInjury(entry: unknown): InjuryWithSessions {
  const checked = injury.parse(entry);
  const session = asStored((setting: Setting<InjuryWithSessions['sessions'][number]>) =>
    rehabRule(checked, setting),
  );
  return { ...checked, ...z.object({ sessions: z.array(session) }).parse(entry) };
}

/** Each gives the entry as it will be stored, or throws a `ZodError`. */
export const ENTRY_CHECKS: { [List in keyof History]: (entry: unknown) => History[List][number] } = {
  results: (entry) => storedResultRule.parse(entry),
  games: (entry) => game.parse(entry),
  sleep: (entry) => sleep.parse(sleepTimes.parse(entry)),
  injuries: checkInjury,
  body: (entry) => body.parse(entry),
};
