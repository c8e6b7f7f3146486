export interface PathRules<One> {
  /** The longest step from one candidate to the next. */
  maxGapSec: number;
  /** What a path gains by passing through a candidate. A frame left out gains nothing. */
  rewardOf(candidate: One): number;
  /** What a step costs, or gains if negative; `Infinity` forbids it. `before` came before `from`, so gives a velocity. */
  stepCost(from: One, to: One, before: One | undefined): number;
  /** The cost of breaking off and starting again anywhere, however much later. Without it, the path is one chain. */
  restartCost?: number;
  /** How many of the best ways into each candidate are kept. 1 is quick; `Infinity` is exact. */
  ways?: number;
}

interface Step<One> {
  candidate: One;
  total: number;
  previous?: Step<One>;
  /** False where the path starts, or starts again. */
  isJoined: boolean;
}

/** Best first. `recent` holds the ways into each earlier candidate within reach, and `best` ends the best path so far. */
function waysInto<One>(
  candidate: One,
  recent: Step<One>[][],
  best: Step<One> | undefined,
  { rewardOf, stepCost, restartCost = Infinity, ways = 1 }: PathRules<One>,
): Step<One>[] {
  const reward = rewardOf(candidate);
  const carried = (best?.total ?? 0) - restartCost;
  const previous = carried > 0 ? best : undefined;
  const steps: Step<One>[] = [{ candidate, previous, total: reward + Math.max(0, carried), isJoined: false }];
  for (const arrivals of recent) {
    let [via, total] = [arrivals[0], -Infinity];
    for (const arrival of arrivals) {
      const before = arrival.isJoined ? arrival.previous?.candidate : undefined;
      const through = arrival.total + reward - stepCost(arrival.candidate, candidate, before);
      if (through > total) [via, total] = [arrival, through];
    }
    if (total <= (steps[ways - 1]?.total ?? -Infinity)) continue;
    const at = steps.findIndex((step) => step.total < total);
    steps.splice(at < 0 ? steps.length : at, 0, { candidate, previous: via, total, isJoined: true });
    if (steps.length > ways) steps.pop();
  }
  return steps;
}

/** The most rewarding way through each frame's candidates, with gaps where none is worth its cost. */
export function bestPath<One extends { timeSec: number }>(
  frames: readonly (readonly One[])[],
  rules: PathRules<One>,
): One[] {
  let recent: Step<One>[][] = [];
  let best: Step<One> | undefined;
  for (const candidates of frames.filter(({ length }) => length > 0)) {
    const oldestSec = candidates[0].timeSec - rules.maxGapSec;
    recent = recent.filter(([{ candidate }]) => candidate.timeSec >= oldestSec);
    const arrivals = candidates.map((candidate) => waysInto(candidate, recent, best, rules));
    for (const [step] of arrivals) if (step.total > (best?.total ?? 0)) best = step;
    recent.push(...arrivals);
  }
  const path: One[] = [];
  for (let step = best; step; step = step.previous) path.push(step.candidate);
  return path.reverse();
}
