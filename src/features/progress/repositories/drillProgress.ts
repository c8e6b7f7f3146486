import { and, asc, desc, eq, max, min, sql, type SQL } from 'drizzle-orm';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import type { Database } from '@/db/database';
import { drillResults, type DrillResult } from '@/db/schema/drillResults';

const SPARKLINE_POINTS = 12;
/** About as many points as a phone's width can tell apart. */
export const CHART_POINTS = 40;

/** A result without its details, which for a long drill list every shot or touch. */
export interface AttemptSummary extends Pick<DrillResult, 'id' | 'recordedAt' | 'value' | 'confidence'> {
  /** Null unless the drill is shooting. */
  makes: number | null;
  attempts: number | null;
}

export interface DrillProgress {
  drill: DrillCode;
  /** Newest first, and never empty. */
  recent: AttemptSummary[];
  best: AttemptSummary;
}

export type ChartPoint = { at: number; value: number };

const { id, recordedAt, value, confidence, details } = drillResults;
const detail = (name: string): SQL<number | null> => sql`json_extract(${details}, ${`$.${name}`})`;
const SUMMARY = {
  id,
  recordedAt,
  value,
  confidence,
  makes: detail('makes'),
  attempts: sql<number | null>`coalesce(${detail('attempts')}, ${detail('makes')} + ${detail('misses')})`,
};

const ofDrill = (userId: string, drill: DrillCode): SQL | undefined =>
  and(eq(drillResults.userId, userId), eq(drillResults.drillCode, drill));

const bestValue = (drill: DrillCode): SQL<number | null> =>
  (DRILLS[drill].betterIs === 'higher' ? max : min)(value);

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

/** Of equal results, the one that set the record. */
export function findBest(
  db: Database,
  userId: string,
  drill: DrillCode,
): Promise<AttemptSummary | undefined> {
  const record = db
    .select({ value: bestValue(drill) })
    .from(drillResults)
    .where(ofDrill(userId, drill));
  return db
    .select(SUMMARY)
    .from(drillResults)
    .where(and(ofDrill(userId, drill), eq(value, record)))
    .orderBy(asc(recordedAt))
    .limit(1)
    .get();
}

/** The drills that have a result, in the catalogue's order. */
export async function listProgress(db: Database, userId: string): Promise<DrillProgress[]> {
  const progress: DrillProgress[] = [];
  for (const drill of DRILL_CODES) {
    const recent = await listAttempts(db, userId, drill, SPARKLINE_POINTS);
    const best = recent.length > 0 && (await findBest(db, userId, drill));
    if (best) progress.push({ drill, recent, best });
  }
  return progress;
}

/** The whole history, oldest first: it is cut into equal spans of time, and each gives its best result. */
export async function listChartPoints(db: Database, userId: string, drill: DrillCode): Promise<ChartPoint[]> {
  const at = sql<number>`${recordedAt}`;
  const endTime = (order: typeof asc): Promise<{ at: number } | undefined> =>
    db
      .select({ at })
      .from(drillResults)
      .where(ofDrill(userId, drill))
      .orderBy(order(recordedAt))
      .limit(1)
      .get();
  const [first, last] = [await endTime(asc), await endTime(desc)];
  if (!first || !last) return [];
  const spanMs = Math.ceil((last.at - first.at + 1) / CHART_POINTS);
  // Beside a lone min() or max(), SQLite takes a plain column from the row that won.
  return db
    .select({ at, value: sql<number>`${bestValue(drill)}` })
    .from(drillResults)
    .where(ofDrill(userId, drill))
    .groupBy(sql`cast((${recordedAt} - ${first.at}) / ${spanMs} as integer)`)
    .orderBy(recordedAt);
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
