import { rollup } from 'd3-array';
import { and, asc, desc, eq, gte, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { drillResults, shotsTaken, type DrillResult } from '@/db/schema/drillResults';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { FEWEST_SHOTS, UNTRUSTED } from '../rules/bests';
import { dailyLine, spanStart, type ChartSpan, type DayValue } from '../rules/dailyLine';
import type { DatedScore } from '../rules/score';

/** A result without its details, which for a long drill list every shot or touch. */
export interface AttemptSummary extends DatedScore {
  id: string;
  hasClip: boolean;
}

export interface DrillProgress {
  drill: DrillCode;
  latest: AttemptSummary;
  best: AttemptSummary | null;
  month: DayValue[];
}

const { id, recordedAt, value, confidence, details, clipName } = drillResults;
const detail = (name: string): SQL<number | null> => sql`json_extract(${details}, ${`$.${name}`})`;
const SUMMARY = {
  id,
  recordedAt,
  value,
  confidence,
  hasClip: isNotNull(clipName).mapWith(Boolean),
  margin: detail('margin'),
  makes: detail('makes'),
  attempts: shotsTaken,
};
const SUMMARY_BY_DRILL = { drill: drillResults.drillCode, summary: SUMMARY };
const ROW = sql`rowid`;

const TRUSTED = ne(confidence, UNTRUSTED);
const CAN_BE_BEST = and(TRUSTED, or(isNull(shotsTaken), gte(shotsTaken, FEWEST_SHOTS)));

type Order = (drill: DrillCode) => SQL[];
const newestFirst: Order = () => [desc(recordedAt)];
/** Of equal percentages, the one from more shots. Of other equal results, the first. */
const bestFirst: Order = (drill) => [
  (DRILLS[drill].betterIs === 'higher' ? desc : asc)(value),
  desc(shotsTaken),
  asc(recordedAt),
];

const ofDrill = (userId: string, drill: DrillCode, also?: SQL): SQL | undefined =>
  and(eq(drillResults.userId, userId), eq(drillResults.drillCode, drill), also);

/** One statement serves every drill, since a trip to the database costs more than a search of its index. */
async function firstOfEach(
  db: Database,
  userId: string,
  drills: readonly DrillCode[],
  order: Order,
  among?: SQL,
): Promise<Map<DrillCode, AttemptSummary>> {
  const firstRows = drills.map((drill) =>
    db
      .select({ ROW })
      .from(drillResults)
      .where(ofDrill(userId, drill, among))
      .orderBy(...order(drill))
      .limit(1),
  );
  const rows = await db.select(SUMMARY_BY_DRILL).from(drillResults).where(inArray(ROW, firstRows));
  return new Map(rows.map(({ drill, summary }) => [drill, summary]));
}

async function lineOfEach(
  db: Database,
  userId: string,
  drills: readonly DrillCode[],
  span: ChartSpan,
): Promise<Map<DrillCode, DayValue[]>> {
  const spans = [...(await firstOfEach(db, userId, drills, newestFirst, TRUSTED))].map(([drill, latest]) =>
    ofDrill(userId, drill, gte(recordedAt, spanStart(span, latest.recordedAt))),
  );
  const rows =
    spans.length > 0
      ? await db
          .select(SUMMARY_BY_DRILL)
          .from(drillResults)
          .where(or(...spans))
      : [];
  return rollup(
    rows,
    (ofOne) =>
      dailyLine(
        ofOne[0].drill,
        ofOne.map(({ summary }) => summary),
      ),
    ({ drill }) => drill,
  );
}

/** Newest first. */
export function listAttempts(
  db: Database,
  userId: string,
  drill: DrillCode,
  limit: number,
): Promise<AttemptSummary[]> {
  return db
    .select(SUMMARY)
    .from(drillResults)
    .where(ofDrill(userId, drill))
    .orderBy(desc(recordedAt))
    .limit(limit);
}

export async function findBest(
  db: Database,
  userId: string,
  drill: DrillCode,
): Promise<AttemptSummary | null> {
  return (await firstOfEach(db, userId, [drill], bestFirst, CAN_BE_BEST)).get(drill) ?? null;
}

export async function readLine(
  db: Database,
  userId: string,
  drill: DrillCode,
  span: ChartSpan,
): Promise<DayValue[]> {
  return (await lineOfEach(db, userId, [drill], span)).get(drill) ?? [];
}

/** The drills that have a result, in the catalogue's order. */
export async function listProgress(db: Database, userId: string): Promise<DrillProgress[]> {
  const latests = await firstOfEach(db, userId, DRILL_CODES, newestFirst);
  const bests = await firstOfEach(db, userId, DRILL_CODES, bestFirst, CAN_BE_BEST);
  const months = await lineOfEach(db, userId, DRILL_CODES, 'month');
  return DRILL_CODES.flatMap((drill) => {
    const latest = latests.get(drill);
    return latest ? { drill, latest, best: bests.get(drill) ?? null, month: months.get(drill) ?? [] } : [];
  });
}

/** Null when the user has no such result. */
export async function findResult(
  db: Database,
  userId: string,
  resultId: string,
): Promise<DrillResult | null> {
  const mine = and(eq(drillResults.userId, userId), eq(id, resultId));
  return (await db.select().from(drillResults).where(mine).get()) ?? null;
}
