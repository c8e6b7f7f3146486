import fc from 'fast-check';
import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { fitContact } from './contact';
import { dropIn } from './gravity';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const liftsOf = (contactSec: number, fps: number, phase: number) =>
  range(phase / fps, contactSec + 0.15, 1 / fps).map((fromApexSec) => ({
    fromApexSec,
    lift: Math.max(0, dropIn(contactSec) - dropIn(fromApexSec)),
  }));

const falls = fc.record({
  contactSec: between(0.15, 0.45),
  fps: between(24, 60),
  phase: between(0, 1),
  roughBySec: between(-0.06, 0.06),
});

it('finds the contact to 2 ms at any frame rate and phase, from a rough guess', () => {
  fc.assert(
    fc.property(falls, ({ contactSec, fps, phase, roughBySec }) => {
      const contact = fitContact(liftsOf(contactSec, fps, phase), contactSec + roughBySec);
      expect(Math.abs(contact!.fromApexSec - contactSec)).toBeLessThan(0.002);
    }),
    { seed: 1 },
  );
});

it('is not pulled away by one wrong frame', () => {
  const lifts = liftsOf(0.25, 60, 0.4);
  lifts[11].lift = 0;
  expect(Math.abs(fitContact(lifts, 0.25)!.fromApexSec - 0.25)).toBeLessThan(0.004);
});

it('finds no contact for a foot that never leaves the floor', () => {
  const lifts = range(0, 0.4, 1 / 30).map((fromApexSec) => ({ fromApexSec, lift: 0 }));
  expect(fitContact(lifts, 0.25)).toBeUndefined();
});

it('finds the floor’s level, and is less sure of the time across a gap in the frames', () => {
  const lifts = liftsOf(0.25, 30, 0.4).map((one) => ({ ...one, lift: one.lift - 0.03 }));
  const whole = fitContact(lifts, 0.25)!;
  const gapped = fitContact(
    lifts.filter(({ fromApexSec }) => Math.abs(fromApexSec - 0.23) > 0.06),
    0.25,
  )!;
  expect(whole.floor).toBeCloseTo(-0.03, 3);
  expect(gapped.errorSec).toBeGreaterThan(2 * whole.errorSec);
});

it('allows for an unknown speed when the frame before the contact was dropped', () => {
  const lifts = liftsOf(0.37, 30, 0.3).filter(({ fromApexSec }) => Math.abs(fromApexSec - 0.343) > 0.01);
  const faster = fitContact(
    lifts.map((one) => ({ ...one, lift: 1.25 * one.lift })),
    0.37,
  )!;
  expect(faster.errorSec).toBeGreaterThan(0.007);
  expect(Math.abs(faster.fromApexSec - 0.37)).toBeLessThan(1.65 * faster.errorSec);
});

it('says that a contact may be early when the foot merges with its shadow just above the floor', () => {
  const lifts = liftsOf(0.232, 30, 0.4);
  const merged = lifts.map((one) => ({ ...one, lift: one.lift < 0.03 ? 0 : one.lift }));
  const { fromApexSec, earlySec } = fitContact(merged, 0.232)!;
  expect(fitContact(lifts, 0.232)!.earlySec).toBe(0);
  expect(fromApexSec).toBeLessThan(0.227);
  expect(Math.abs(fromApexSec + earlySec - 0.232)).toBeLessThan(0.005);
});
