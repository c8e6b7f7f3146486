import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Recent } from './recent';

it('never offers as a spare what is recent or in use, and makes no more than it has needed at once', () => {
  const steps = fc.array(fc.record({ gap: fc.integer({ min: 1, max: 6 }), held: fc.option(fc.nat(20)) }));
  fc.assert(
    fc.property(steps, (some) => {
      const recent = new Recent<{ timeSec: number }>(10);
      let [timeSec, made, most, inUseFromSec] = [0, 0, 0, Infinity];
      for (const { gap, held } of some) {
        timeSec += gap;
        // A hold begins on what is still kept, and lasts until it is let go.
        inUseFromSec =
          held === null ? Infinity : Math.min(inUseFromSec, recent.kept[held]?.timeSec ?? timeSec);
        const make = (spare) => {
          if (spare) expect(spare.timeSec).toBeLessThan(Math.min(inUseFromSec, timeSec - 10));
          else made++;
          return { timeSec };
        };
        recent.add(timeSec, make, inUseFromSec);
        most = Math.max(most, recent.kept.length);
      }
      expect(made).toBe(most);
    }),
    { seed: 1 },
  );
});
