import assert from 'node:assert/strict';
import Sqlite from 'libsql';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { prepareDatabase } from '@/db/database';
import { byDepth } from '../support/depth';
import { connectTo, migrationsOnDisk } from '../support/testDatabase';
import { seedAdult } from '../support/users';
import { ACTIONS, chooseAction } from './actions';
import { FAULTS, type Fault } from './faultyDevice';
import { running, World } from './world';

vi.mock('@/services/clips/backups', () => ({ excludeDatabaseFromBackups: async () => undefined }));
vi.mock('@/services/clips/deviceFiles', () => ({
  get deviceFiles() {
    return running.files;
  },
}));

const SEED = 3;
const SEQUENCES = byDepth(1000, 10_000);
const TIMEOUT_MS = 1_200_000;
const sqlite = new Sqlite(':memory:');

beforeAll(async () => {
  const db = await prepareDatabase(connectTo(sqlite), migrationsOnDisk());
  await Promise.all(['ana', 'ben'].map((id) => seedAdult(db, id)));
});

interface Move {
  wander: boolean;
  pick: number;
  /** How many operations finish before the next action. Null lets them all. */
  operations: number | null;
  fault?: { kind: Fault; atOperation: number } | null;
}

const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn: number) =>
  fc.oneof({ weight: oneIn - 1, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: value });

const moves = (fault: fc.Arbitrary<Move['fault']>) =>
  fc.noBias(
    fc.array(
      fc.record({
        wander: sometimes(fc.constant(true), 5).map(Boolean),
        pick: fc.nat(9999),
        operations: sometimes(fc.nat(6), 5),
        fault,
      }),
      { maxLength: 32, size: 'max' },
    ),
  );

/** Plays the moves, checking the rule throughout. Resolves with the number of operations that they took. */
async function play(script: Move[], note: (event: string) => void, only?: { kind: Fault; at: number }) {
  const world = new World(sqlite, note);
  let total = 0;
  await world.settle();
  for (const { wander, pick, operations, fault } of script) {
    ACTIONS[chooseAction(world, wander, pick)](world);
    await world.check();
    for (let done = 0; world.process.waiting.length > 0 && done < (operations ?? Infinity); done++) {
      const planned = fault?.atOperation === done ? fault.kind : undefined;
      await world.step(pick + done, only?.at === total++ ? only.kind : planned);
    }
  }
  await windDown(world);
  return total;
}

/** Once the faults stop and the athlete leaves, the disk holds the kept clips and nothing else. */
async function windDown(world: World) {
  await world.settle();
  if (!world.clips) world.relaunch();
  ACTIONS.leave(world);
  ACTIONS.closePoster(world);
  while (world.recordings.length > 0) ACTIONS.recordingArrives(world);
  await world.settle();
  if (world.clips!.isStuck.getState()) ACTIONS.retryDeletes(world);
  await world.settle();
  assert.deepEqual(world.promises.strays(), []);
  assert.equal(world.clips!.isStuck.getState(), false);
}

function tally() {
  const counts: Record<string, number> = {};
  return { counts, note: (event: string) => (counts[event] = (counts[event] ?? 0) + 1) };
}

const MUST_REACH = [
  ...['no', 'withoutClip', 'withClip', 'clipNotKept'].map((saved) => `ended: saved ${saved}`),
  ...['launching', 'recording', 'analysing', 'result', 'saving', 'closed'].flatMap((step) =>
    FAULTS.map((fault) => `${fault} while ${step}`),
  ),
  ...['result', 'failed', 'marking'].map((step) => `replayed while ${step}`),
  ...['marking', 'framing', 'closed'].flatMap((step) => [`result to ${step}`, `failed to ${step}`]),
  ...['analysing', 'result', 'failed', 'closed'].map((step) => `marking to ${step}`),
  'went again',
  'measured after backgrounded',
  'measured after cameraError',
  'killed while failed',
  'killed while marking',
  'late recording',
  'stuck file shown',
  'database failed to open',
];

test(
  `the rule holds through ${SEQUENCES} random sequences of actions, crashes and I/O errors`,
  async () => {
    const { counts, note } = tally();
    const fault = fc.record({ kind: fc.constantFrom(...FAULTS), atOperation: fc.nat(12) });
    await fc.assert(
      fc.asyncProperty(moves(sometimes(fault, 2)), async (script) => void (await play(script, note))),
      { seed: SEED, numRuns: SEQUENCES },
    );
    expect(MUST_REACH.filter((event) => !(counts[event] >= SEQUENCES / 1000))).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'the rule holds with each kind of fault injected at every single operation of a sequence',
  async () => {
    const { counts, note } = tally();
    await fc.assert(
      fc.asyncProperty(moves(fc.constant(null)), async (script) => {
        const operations = await play(script, note);
        for (let at = 0; at < operations; at++)
          for (const kind of FAULTS) await play(script, note, { kind, at });
      }),
      { seed: SEED, numRuns: byDepth(4, 16), endOnFailure: true },
    );
    expect(counts['crash while saving']).toBeGreaterThan(byDepth(0, 20));
  },
  TIMEOUT_MS,
);
