import { describe, expect, it } from 'vitest';
import { PictureLog } from './pictureLog';

const MOVING = { change: 0.1, noise: 0 };
const STILL = { change: 0, noise: 0 };
const times = (count, frame) => Array.from({ length: count }, () => frame);

function stallsOf(frames, fps = 30) {
  const log = new PictureLog(1280);
  frames.forEach(({ x = 0, ...frame }, i) =>
    log.add({ ...frame, timeSec: i / fps, scene: 0, correction: { gain: 1, shift: { x, y: 0 } } }),
  );
  log.finish();
  return log.troubles().filter(({ kind }) => kind === 'stalled').length;
}

describe('frames that show no change between ones that do', () => {
  const around = (lull, moving: object = MOVING) => [...times(6, moving), ...lull, ...times(6, moving)];

  it('are a stall', () => {
    expect(stallsOf(around(times(4, STILL)))).toBe(1);
    expect(stallsOf(around(times(4, STILL), { ...MOVING, noise: 14 }))).toBe(1);
  });

  it('are none when the view trembles through them', () => {
    expect(stallsOf(around([1, 2, 1, -1].map((x) => ({ ...STILL, x }))))).toBe(0);
  });

  it('are none when each has a dim picture’s fresh grain', () => {
    expect(stallsOf(around(times(4, { ...STILL, noise: 14 }), { ...MOVING, noise: 14 }))).toBe(0);
  });

  it('are a stall in video whose frames are doubled', () => {
    const doubled = times(4, [STILL, MOVING]).flat();
    expect(stallsOf([...doubled, ...times(6, STILL), ...doubled], 24)).toBe(1);
  });
});
