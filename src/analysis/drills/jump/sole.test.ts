import { expect, it, vi } from 'vitest';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import { jump, jumpClip } from '../../../../tests/support/paintedJumper';
import { dropIn, fallSec } from './gravity';
import { timeSole } from './sole';

const [APEX_SEC, FALL_SEC] = [1.212, 0.2];

// A painted shoe is read well from any guess, so this fit is misled by a poor one, as that of a filmed boot can be.
vi.mock(import('./contact'), async (original) => {
  const { fitContact } = await original();
  return {
    fitContact(lifts, roughSec) {
      const contact = fitContact(lifts, roughSec);
      return contact && roughSec < FALL_SEC - 0.02
        ? { ...contact, fromApexSec: roughSec, misfit: 1 }
        : contact;
    },
  };
});

const FIGURE = { move: jump(APEX_SEC - FALL_SEC, 2 * FALL_SEC), x: 180, floorY: 560, height: 320 };

it.each([0, 0.04, 0.055])(
  'times a landing on a floor that the pose put %f body heights too high',
  async (off) => {
    const { x, floorY, height } = FIGURE;
    const clip = jumpClip([FIGURE], steadyTimes(1.55, 30).slice(36));
    const stills = [];
    for await (const { timeSec, picture } of clip.frames([...clip.times.keys()]))
      stills.push({ fromApexSec: timeSec - APEX_SEC, picture });
    const contact = timeSole({
      stills,
      bodyHeight: height,
      floorY: floorY - off * height,
      apexY: floorY - dropIn(FALL_SEC) * height,
      toesX: [x + 0.04 * height, x + 0.12 * height],
      roughSec: fallSec(dropIn(FALL_SEC) - off),
    });
    expect(Math.abs(contact.fromApexSec - FALL_SEC)).toBeLessThan(0.006);
  },
);
