import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { PictureLog } from '../../vision/watch/pictureLog';
import { faultOf } from './timeRuns';

it.each([
  ['no_still_start', 3.5, 'out_of_focus'],
  ['no_still_start', 4.5, 'no_still_start'],
  ['short_turn', 3.5, 'short_turn'],
])(
  '%s, in a run first seen at %f s when focus came back at 3 s, is put down to %s',
  (fault, fromSec, code) => {
    const log = new PictureLog(1280);
    const correction = { gain: 1, shift: { x: 0, y: 0 } };
    for (const timeSec of range(0, 10, 1 / 30)) {
      const sharpness = timeSec > 2.2 && timeSec < 3 ? 0.1 : 1;
      log.add({ timeSec, scene: 0, correction, change: 0, sharpness } as any);
    }
    const scene: any = { watch: { log }, lines: { course: { markers: [] } } };
    expect(faultOf(scene, { fault, fromSec, toSec: 9 } as any)?.code).toBe(code);
  },
);
