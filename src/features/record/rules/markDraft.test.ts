import fc from 'fast-check';
import { expect, test } from 'vitest';
import { marksProblem } from '@/analysis/marks';
import { DRILL_CODES, type DrillCode } from '@/lib/drills';
import {
  draftOf,
  moveMark,
  NO_MARKS,
  reviewMarks,
  toScreen,
  touchPreview,
  undoMark,
  withoutThreePointLine,
} from './markDraft';

const PREVIEW = { width: 640, height: 360 };
const RIM = [
  [330, 90],
  [310, 90],
];
const LINE = [
  [100, 250],
  [300, 320],
  [540, 250],
];
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const previews = fc.integer({ min: 200, max: 1400 }).map((width) => ({ width, height: (width * 9) / 16 }));

const tapped = (drill: DrillCode, taps: number[][]) =>
  taps.reduce((draft, [x, y]) => touchPreview(drill, draft, { x, y }, PREVIEW).draft, NO_MARKS);
const reviewOf = (drill: DrillCode, taps: number[][]) => reviewMarks(drill, tapped(drill, taps));

test('a mark stays on the same spot of the picture when the preview changes size', () => {
  fc.assert(
    fc.property(fraction, fraction, previews, previews, (x, y, before, after) => {
      const { draft } = touchPreview(
        'dash_10m',
        NO_MARKS,
        { x: x * before.width, y: y * before.height },
        before,
      );
      const shown = toScreen(draft.points[0], after);
      expect([shown.x, shown.y]).toEqual([expect.closeTo(x * after.width), expect.closeTo(y * after.height)]);
    }),
    { seed: 1 },
  );
});

test('whatever is tapped, dragged or undone, marks that may be recorded are ones the analysis takes', () => {
  const spot = fc.record({ x: fc.integer({ min: -50, max: 700 }), y: fc.integer({ min: -50, max: 400 }) });
  const touch = fc.record({ at: spot, drag: fc.option(spot, { freq: 2 }) });
  const steps = fc.array(fc.oneof({ arbitrary: touch, weight: 8 }, fc.constantFrom('undo', 'noLine')), {
    maxLength: 25,
    size: 'max',
  });
  const accepted = new Set();
  fc.assert(
    fc.property(fc.constantFrom(...DRILL_CODES), steps, (drill, actions) => {
      let draft = NO_MARKS;
      for (const action of actions) {
        if (typeof action === 'string') draft = (action === 'undo' ? undoMark : withoutThreePointLine)(draft);
        else {
          const held = touchPreview(drill, draft, action.at, PREVIEW);
          draft = action.drag ? moveMark(held.draft, held.index, action.drag, PREVIEW) : held.draft;
        }
        const { marks } = reviewMarks(drill, draft);
        if (!marks) continue;
        accepted.add(drill);
        expect(marksProblem(drill, marks)).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(accepted.size).toBe(DRILL_CODES.length);
});

test('the dash keeps start and finish in the order tapped, in either direction', () => {
  expect(reviewOf('dash_10m', [[560, 270]])).toEqual({ prompt: 'Tap the foot of the finish cone.' });
  expect(
    reviewOf('dash_10m', [
      [560, 270],
      [80, 270],
    ]).marks,
  ).toEqual({
    markers: [
      { x: 0.875, y: 0.75 },
      { x: 0.125, y: 0.75 },
    ],
  });
});

test.each([
  [
    'dash_10m',
    [
      [300, 270],
      [400, 270],
    ],
    'too close',
  ],
  [
    'shuttle_5105',
    [
      [300, 20],
      [300, 340],
    ],
    'too close',
  ],
  [
    'dash_10m',
    [
      [100, 340],
      [400, 200],
    ],
    'slant',
  ],
  [
    'free_throws',
    [
      [300, 90],
      [305, 90],
    ],
    'too close',
  ],
  ['shootaround', [...RIM, [300, 200], [310, 250], [320, 300]], 'too close'],
] as [DrillCode, number[][], string][])('%s refuses %j', (drill, taps, cause) => {
  expect(reviewOf(drill, taps)).toEqual({ wrong: true, prompt: expect.stringContaining(cause) });
});

test('a rim narrower than a thumb takes two taps, and comes out left to right', () => {
  expect(reviewOf('free_throws', RIM).marks.rim.map(({ x }) => x * PREVIEW.width)).toEqual([310, 330]);
});

test('a touch picks up the nearest mark without moving it, and a drag moves only that one', () => {
  const draft = tapped('dash_10m', [
    [80, 270],
    [560, 270],
  ]);
  expect(touchPreview('dash_10m', draft, { x: 500, y: 340 }, PREVIEW)).toEqual({ draft, index: 1 });
  expect(moveMark(draft, 1, { x: 900, y: -90 }, PREVIEW).points).toEqual([draft.points[0], { x: 1, y: 0.5 }]);
});

test('a shootaround needs 3 to 7 points on the line, or word that there is none', () => {
  expect(reviewOf('shootaround', [...RIM, ...LINE.slice(1)]).marks).toBeUndefined();
  expect(reviewOf('shootaround', [...RIM, ...LINE]).marks.arc).toHaveLength(3);
  const nine = Array.from({ length: 9 }, (_, index) => [60 + index * 60, 300]);
  expect(reviewOf('shootaround', [...RIM, ...nine]).marks.arc).toHaveLength(7);

  const noLine = withoutThreePointLine(tapped('shootaround', RIM));
  expect(Object.keys(reviewMarks('shootaround', noLine).marks)).toEqual(['rim']);
  expect(undoMark(noLine)).toEqual(tapped('shootaround', RIM));
});

test.each([
  ['dash_10m', tapped('dash_10m', [LINE[2], LINE[0]])],
  ['free_throws', tapped('free_throws', RIM.toReversed())],
  ['shootaround', tapped('shootaround', [...RIM.toReversed(), ...LINE])],
  ['shootaround', withoutThreePointLine(tapped('shootaround', RIM.toReversed()))],
  ['juggles', NO_MARKS],
] as const)('the marks that measured %s give their draft back', (drill, draft) => {
  expect(draftOf(drill, reviewMarks(drill, draft).marks)).toEqual(draft);
});
