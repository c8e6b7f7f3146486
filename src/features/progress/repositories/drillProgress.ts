import { and, asc, desc, eq, gte, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { drillResults, type DrillResult } from '@/db/schema/drillResults';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { bestOf, UNTRUSTED } from '../rules/bests';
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
  attempts: sql<number | null>`coalesce(${detail('attempts')}, ${detail('makes')} + ${detail('misses')})`,
};

const ofDrill = (userId: string, drill: DrillCode, also?: SQL): SQL | undefined =>
  and(eq(drillResults.userId, userId), eq(drillResults.drillCode, drill), also);

function firstResults(
  db: Database,
  which: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<AttemptSummary[]> {
  return db.select(SUMMARY).from(drillResults).where(which).orderBy(order).limit(limit);
}

/** Newest first. */
export function listAttempts(
  db: Database,
  userId: string,
  drill: DrillCode,
  limit: number,
): Promise<AttemptSummary[]> {
  return firstResults(db, ofDrill(userId, drill), desc(recordedAt), limit);
}

/** Reads from the top value down until it has passed the best, so that the rules need no copy in SQL. */
export async function findBest(
  db: Database,
  userId: string,
  drill: DrillCode,
): Promise<AttemptSummary | null> {
  const order = (DRILLS[drill].betterIs === 'higher' ? desc : asc)(value);
  for (let limit = 8; ; limit *= 8) {
    const top = await firstResults(db, ofDrill(userId, drill), order, limit);
    const best = bestOf(drill, top) ?? null;
    if (top.length < limit || (best && best.value !== top[limit - 1].value)) return best;
  }
}

export async function readLine(
  db: Database,
  userId: string,
  drill: DrillCode,
  span: ChartSpan,
): Promise<DayValue[]> {
  const [latest] = await firstResults(
    db,
    ofDrill(userId, drill, ne(confidence, UNTRUSTED)),
    desc(recordedAt),
    1,
  );
  if (!latest) return [];
  const inSpan = ofDrill(userId, drill, gte(recordedAt, spanStart(span, latest.recordedAt)));
  return dailyLine(drill, await db.select(SUMMARY).from(drillResults).where(inSpan));
}

/** The drills that have a result, in the catalogue's order. */
export async function listProgress(db: Database, userId: string): Promise<DrillProgress[]> {
  const progress: DrillProgress[] = [];
  for (const drill of DRILL_CODES) {
    const [latest] = await listAttempts(db, userId, drill, 1);
    if (!latest) continue;
    const best = await findBest(db, userId, drill);
    progress.push({ drill, latest, best, month: await readLine(db, userId, drill, 'month') });
  }
  return progress;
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
