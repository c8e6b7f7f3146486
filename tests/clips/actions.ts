import type { Outcome } from '@/analysis/contract';
import type { RecordAction } from '@/features/record/flow/state';
import type { DrillCode } from '@/lib/drills';
import type { World } from './world';

const MEASURED: Outcome = {
  status: 'ready',
  value: 12.1,
  confidence: 'high',
  details: { jumps: [], weakest: { finding: 'A clear view.' }, highlightSec: 1 },
};
const REFUSED: Outcome = { status: 'failed', code: 'no_jump', reason: 'No jump found' };

const stepOf = (world: World) => world.stage?.step ?? 'closed';
const isEditable = ({ stage }: World) => stage?.step === 'result' && stage.save !== 'saving';
const send = (action: RecordAction) => (world: World) => world.flow?.send(action);
const ownRows = (world: World) => world.promises.rows().filter(({ userId }) => userId === world.userId);
const ownClips = (world: World) => ownRows(world).filter(({ clipName }) => clipName);
const storyOf = (world: World, id: string) => world.promises.stories.get(id)!;

function closePoster(world: World) {
  void world.poster?.held.release();
  world.poster = undefined;
}

const openCamera = (drill: DrillCode) => (world: World) => {
  closePoster(world);
  if (stepOf(world) === 'closed') world.openFlow(drill);
};

const saveTwice = (goAgain: boolean) => (world: World) => {
  if (isEditable(world)) {
    world.story!.pressedSave = true;
    world.story!.pressedSaveWithKeep ||= world.story!.keepIsOn;
  }
  world.flow?.send({ type: 'save', goAgain });
  world.flow?.send({ type: 'save', goAgain });
};

function deleteClips(world: World, id?: string) {
  for (const story of world.promises.stories.values()) {
    if (story.userId === world.userId && (id ?? story.id) === story.id) story.askedToDeleteClip = true;
  }
  const doomed = ownClips(world).filter((row) => (id ?? row.id) === row.id);
  world.clips!.deleteKeptClips(world.userId, id).then(
    (cleanup) => {
      const left = doomed.filter(({ clipName }) => world.disk.sizes.has(`kept/${clipName}`));
      if (cleanup === 'deleted' && left.length > 0) world.breaches.push('said deleted, but left a kept clip');
    },
    () => undefined,
  );
}

/** Everything that an athlete, a library or the phone can do. Each is harmless where it does not apply. */
export const ACTIONS = {
  // A run is lost to an interruption, and a session of shots outlives one. Both have marks to move.
  openCameraForARun: openCamera('dash_10m'),
  openCameraForShots: openCamera('free_throws'),
  record: send({ type: 'record', marks: {}, previewAspect: 16 / 9, countdownSec: 10 }),
  moveMarks: send({ type: 'moveMarks' }),
  measureAgain: send({ type: 'measureAgain', marks: {} }),
  skipCountdown: send({ type: 'skipCountdown' }),
  stop: send({ type: 'stop' }),
  cancel: send({ type: 'cancel' }),
  retake: send({ type: 'retake' }),
  leave: send({ type: 'leave' }),
  background: send({ type: 'interrupted', by: 'backgrounded' }),
  cameraBreaks: send({ type: 'interrupted', by: 'cameraError' }),
  toggleKeep(world: World) {
    if (!isEditable(world)) return;
    world.story!.keepIsOn = !world.story!.keepIsOn;
    world.flow!.send({ type: 'keepChanged', keep: world.story!.keepIsOn });
  },
  saveTwice: saveTwice(false),
  saveAndGoAgainTwice: saveTwice(true),
  timePasses(world: World) {
    world.nowMs += 15_000;
    [...world.tickers].forEach((tick) => tick());
  },
  recordingArrives: (world: World) => world.recordings.pop()?.answer(true),
  oldRecordingArrives: (world: World) => world.recordings.shift()?.answer(true),
  recordingFails: (world: World) => world.recordings.shift()?.answer(false),
  analysisSucceeds: (world: World) => world.analyses.pop()?.(MEASURED),
  analysisFails: (world: World) => world.analyses.pop()?.(REFUSED),
  oldAnalysisFails: (world: World) => world.analyses.shift()?.(REFUSED),
  diskFillsOrEmpties(world: World) {
    world.disk.free = world.disk.free! > 1e9 ? 1e6 : 10e9;
    [...world.tickers].forEach((tick) => tick());
  },
  signOutAndSwitchUser(world: World) {
    void world.clips!.dropAttempts();
    world.flow?.send({ type: 'leave' });
    closePoster(world);
    world.userId = world.userId === 'ana' ? 'ben' : 'ana';
  },
  viewKeptClip(world: World) {
    const [row] = ownClips(world);
    closePoster(world);
    if (!row || storyOf(world, row.id).askedToDeleteClip) return;
    world.poster = { id: row.id, held: world.clips!.holdKeptClip(row.clipName!) };
    world.postered.add(row.id);
    world.poster.held.still(1).catch(() => undefined);
  },
  closePoster,
  deleteOneClip: (world: World) =>
    ownClips(world)
      .slice(0, 1)
      .forEach(({ id }) => deleteClips(world, id)),
  deleteAllClips: (world: World) => deleteClips(world),
  deleteResult(world: World) {
    const [row] = ownRows(world);
    if (!row) return;
    storyOf(world, row.id).askedToDeleteResult = true;
    world.clips!.deleteResult(row).catch(() => undefined);
  },
  keptClipGoesMissing(world: World) {
    const [row] = ownClips(world);
    if (!row) return;
    storyOf(world, row.id).lostOutsideTheApp = true;
    world.disk.sizes.delete(`kept/${row.clipName}`);
  },
  retryDeletes: (world: World) => void world.clips!.sweep(),
  kill: (world: World) => world.relaunch(),
};

export type ActionName = keyof typeof ACTIONS;

const BROWSING: ActionName[] = [
  'viewKeptClip',
  'closePoster',
  'deleteOneClip',
  'deleteAllClips',
  'deleteResult',
];
const OPENING: ActionName[] = ['openCameraForARun', 'openCameraForShots'];
const SAVING: ActionName[] = ['saveTwice', 'saveAndGoAgainTwice'];
const ANYWHERE = (Object.keys(ACTIONS) as ActionName[]).filter((name) => !BROWSING.includes(name));

/** What an athlete would do next. Purely random actions would almost never get as far as Save. */
function nextOnTheWay(world: World): ActionName[] {
  const { stage, clips } = world;
  if (!clips) return ['kill'];
  switch (stage?.step) {
    case 'framing':
      return [world.disk.free! < 1e9 ? 'diskFillsOrEmpties' : 'record'];
    case 'countdown':
      return ['skipCountdown', 'skipCountdown', 'timePasses'];
    case 'recording':
      return stage.stop ? ['recordingArrives'] : ['stop', 'stop', 'stop', 'timePasses', 'background'];
    case 'analysing':
      return ['analysisSucceeds', 'analysisSucceeds', 'analysisSucceeds', 'analysisFails'];
    case 'result':
      return stage.take.keep
        ? [...SAVING, ...SAVING, 'moveMarks']
        : [...SAVING, 'toggleKeep', 'toggleKeep', 'toggleKeep', 'moveMarks'];
    case 'failed':
      return ['retake', 'moveMarks', 'moveMarks', 'cancel'];
    case 'marking':
      return ['measureAgain', 'measureAgain', 'cancel'];
    default:
      return ownRows(world).length > 0 ? [...BROWSING, 'viewKeptClip', ...OPENING] : OPENING;
  }
}

export function chooseAction(world: World, wander: boolean, pick: number): ActionName {
  const choices = wander && world.clips ? ANYWHERE : nextOnTheWay(world);
  return choices[pick % choices.length];
}
