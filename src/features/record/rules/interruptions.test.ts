import { expect, test } from 'vitest';
import type { Stage } from '../flow/state';
import { risksALongClip } from './interruptions';

const recording = (elapsedSec: number) => ({ step: 'recording', elapsedSec }) as Stage;
const analysing = (filmedSec: number, earlier?: object) =>
  ({ step: 'analysing', take: { filmedSec }, earlier }) as Stage;

test('only a clip of over 30 s is worth a question, and none is at risk while measuring again', () => {
  expect([recording(30), analysing(30), analysing(600, {})].map(risksALongClip)).toEqual([
    false,
    false,
    false,
  ]);
  expect([recording(31), analysing(31)].map(risksALongClip)).toEqual([true, true]);
});
