// Screens trust a stored result, so one from a file keeps only the fields of its own drill, each checked.
import { z } from 'zod';
import type {
  Dash,
  DrillDetails,
  DrillFindings,
  Marks,
  RangedShot,
  Shot,
  Shuttle,
  WeakestEvidence,
} from '@/analysis/contract';
import { drillResults } from '@/db/schema/drillResults';
import { DRILL_CODES, DRILLS, type DrillCode, type DrillUnit } from '@/lib/drills';
import type { History } from './history';

/** A rule for every field, optional ones too: a field that the contract gains cannot be dropped unnoticed. */
type FieldRules<Fields> = { [Name in keyof Fields]-?: z.ZodType<Fields[Name]> };

const count = z.int().min(0);
const moment = z.number();
const moments = z.array(moment);
const flag = z.boolean().optional();
const margin = z.number().min(0).optional();
const point = z.object({ x: z.number(), y: z.number() });
const twoPoints = z.tuple([point, point]).optional();

const shot = { atSec: moment, made: z.boolean(), unclear: flag } satisfies FieldRules<Shot>;
const rangedShot = { ...shot, three: z.boolean(), rangeUnknown: flag } satisfies FieldRules<RangedShot>;
const dash = { startSec: moment, finishSec: moment } satisfies FieldRules<Dash>;
const shuttle = { ...dash, turnsSec: moments.max(2) } satisfies FieldRules<Shuttle>;
const marks = {
  markers: twoPoints,
  rim: twoPoints,
  arc: z.array(point).optional(),
} satisfies FieldRules<Marks>;
const weakest = { finding: z.string(), advice: z.string().optional() } satisfies FieldRules<WeakestEvidence>;

const common = {
  weakest: z.object(weakest),
  highlightSec: moment,
  foundMarks: z.object(marks).optional(),
  frameSec: moment.optional(),
} satisfies FieldRules<Omit<DrillDetails<'juggles'>, keyof DrillFindings['juggles']>>;

const FINDINGS = {
  vertical_jump: { margin, jumps: z.array(z.object({ takeoffSec: moment, landingSec: moment })) },
  dash_10m: { margin, ...dash, runs: z.array(z.object(dash)).optional() },
  shuttle_5105: { margin, ...shuttle, runs: z.array(z.object(shuttle)).optional() },
  free_throws: { makes: count, attempts: count, unclear: count, shots: z.array(z.object(shot)) },
  shootaround: {
    makes: count,
    misses: count,
    threeMakes: count,
    threeAttempts: count,
    lineMarked: flag,
    unclear: count,
    shots: z.array(z.object(rangedShot)),
  },
  freestyle_dribble: { eventsSec: moments },
  juggles: {
    eventsSec: moments,
    groundSec: moments,
    streaks: z.array(z.object({ touches: count, startSec: moment, endSec: moment })),
  },
} satisfies { [Code in DrillCode]: FieldRules<DrillFindings[Code]> };

/** Far beyond any athlete, and near enough for a chart's axis to be drawn. */
const VALUES: Record<DrillUnit, z.ZodNumber> = {
  inches: z.number().min(0).max(1000),
  seconds: z.number().positive().max(1000),
  percent: z.number().min(0).max(100),
  count: count.max(100_000),
};

function shotsAddUp(details: DrillDetails): boolean {
  if (!('shots' in details)) return true;
  const attempts = 'attempts' in details ? details.attempts : details.makes + details.misses;
  const threesFit =
    !('threeMakes' in details) ||
    (details.threeMakes <= details.threeAttempts && details.threeAttempts <= attempts);
  return attempts > 0 && details.makes <= attempts && threesFit;
}

const [firstRule, ...otherRules] = DRILL_CODES.map((drill) =>
  z.object({
    drillCode: z.literal(drill),
    recordedAt: z.iso.datetime({ offset: true }).transform((time) => new Date(time)),
    value: VALUES[DRILLS[drill].unit],
    confidence: z.enum(drillResults.confidence.enumValues),
    details: (z.object({ ...FINDINGS[drill], ...common }) as z.ZodType as z.ZodType<DrillDetails>).refine(
      shotsAddUp,
      'The shots do not add up',
    ),
  }),
);

export const storedResultRule: z.ZodType<History['results'][number]> = z.discriminatedUnion('drillCode', [
  firstRule,
  ...otherRules,
]);
