// Older WebKit reports an empty decode queue at once, so mediabunny would give its decoder the whole clip.
// It sends a frame's packets only when it is told that frame's time, so the times are held back here.

/** Enough to keep a decoder busy that holds back a few frames for reordering. */
const FIRST_WINDOW = 10;
/**
 * A decoder may hold back 16 frames or more, and does not say so. Each time that it is silent for this long, it
 * is given one more, and the wait grows, so that a slow device widens the window only a little.
 */
const FIRST_PATIENCE_MS = 20;
const PATIENCE_GROWTH = 1.4;

export interface PacedPass {
  times: AsyncIterable<number>;
  /** Waits for the next frame, and then lets one more time through. */
  take<Sample>(next: Promise<Sample>): Promise<Sample>;
}

/** Paces the passes over one clip. It changes when frames arrive, and never which. */
export function pacer(): (times: readonly number[]) => PacedPass {
  let window = FIRST_WINDOW;
  let patienceMs = FIRST_PATIENCE_MS;

  return (times) => {
    let taken = 0;
    let resume: (() => void) | undefined;

    async function* paced(): AsyncGenerator<number> {
      for (const [position, timeSec] of times.entries()) {
        while (position >= taken + window) await new Promise<void>((resolve) => (resume = resolve));
        resume = undefined;
        yield timeSec;
      }
    }

    async function take<Sample>(next: Promise<Sample>): Promise<Sample> {
      function widen(): void {
        if (resume) {
          window++;
          patienceMs *= PATIENCE_GROWTH;
          resume();
        }
        timer = setTimeout(widen, patienceMs);
      }
      let timer = setTimeout(widen, patienceMs);
      const sample = await next.finally(() => clearTimeout(timer));
      taken++;
      resume?.();
      return sample;
    }

    return { times: paced(), take };
  };
}
