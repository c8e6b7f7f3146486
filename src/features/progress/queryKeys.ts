import type { QueryKey } from '@tanstack/react-query';
import type { DrillCode } from '@/lib/drills';
import type { ChartSpan } from './rules/dailyLine';

export const progressKeys = {
  drills: (userId: string): QueryKey => ['progress', userId, 'drills'],
  attempts: (userId: string, drill: DrillCode): QueryKey => ['progress', userId, drill, 'attempts'],
  best: (userId: string, drill: DrillCode): QueryKey => ['progress', userId, drill, 'best'],
  line: (userId: string, drill: DrillCode, span: ChartSpan): QueryKey => ['progress', userId, drill, span],
  result: (userId: string, id: string): QueryKey => ['progress', userId, 'result', id],
};
