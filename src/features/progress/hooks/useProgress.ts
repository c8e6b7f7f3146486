import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '@/db/DatabaseContext';
import type { DrillResult } from '@/db/schema/drillResults';
import { useGrowingList, type GrowingList } from '@/db/useGrowingList';
import { useUser } from '@/features/account/hooks/AccountContext';
import type { DrillCode } from '@/lib/drills';
import { progressKeys } from '../queryKeys';
import {
  findBest,
  findResult,
  listAttempts,
  listProgress,
  readLine,
  type AttemptSummary,
  type DrillProgress,
} from '../repositories/drillProgress';
import type { ChartSpan, DayValue } from '../rules/dailyLine';

export function useDrillsProgress(): UseQueryResult<DrillProgress[]> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({ queryKey: progressKeys.drills(userId), queryFn: () => listProgress(db, userId) });
}

export function useAttempts(drill: DrillCode): GrowingList<AttemptSummary> {
  const db = useDatabase();
  const userId = useUser().id;
  return useGrowingList(progressKeys.attempts(userId, drill), (limit) =>
    listAttempts(db, userId, drill, limit),
  );
}

/** Null when no saved result qualifies. */
export function useBest(drill: DrillCode): UseQueryResult<AttemptSummary | null> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({ queryKey: progressKeys.best(userId, drill), queryFn: () => findBest(db, userId, drill) });
}

export function useDailyLine(drill: DrillCode, span: ChartSpan): UseQueryResult<DayValue[]> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({
    queryKey: progressKeys.line(userId, drill, span),
    queryFn: () => readLine(db, userId, drill, span),
    placeholderData: keepPreviousData,
  });
}

/** Null once the result is deleted. */
export function useResult(id: string): UseQueryResult<DrillResult | null> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({ queryKey: progressKeys.result(userId, id), queryFn: () => findResult(db, userId, id) });
}
