/** Sooner than this, loading the models is most of what has been timed. */
const SETTLE_SEC = 2;

/** Returns a function from progress to the seconds left, at the pace since the analysis last (re)started. */
export function createTimeLeft(nowMs: () => number): (progress: number) => number | undefined {
  let origin: { atMs: number; progress: number } | undefined;
  let latest = 0;
  return (progress) => {
    if (!origin || progress < latest || origin.progress === 0) origin = { atMs: nowMs(), progress };
    latest = progress;
    const elapsedSec = (nowMs() - origin.atMs) / 1000;
    if (elapsedSec < SETTLE_SEC || progress === origin.progress) return undefined;
    return Math.ceil((elapsedSec * (1 - progress)) / (progress - origin.progress));
  };
}

/** Coarse on purpose: the estimate wobbles, and a figure that jumps about reads as a fault. */
export function formatTimeLeft(seconds: number): string {
  if (seconds <= 5) return 'Almost done';
  return seconds <= 55
    ? `About ${Math.ceil(seconds / 5) * 5} s left`
    : `About ${Math.round(seconds / 60)} min left`;
}
