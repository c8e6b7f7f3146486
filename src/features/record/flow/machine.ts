import { DRILLS, type DrillCode } from '@/lib/drills';
import { isDiskNearlyFull, recordingAllowance } from '@/lib/recordingAllowance';
import type {
  Analysing,
  AtCamera,
  CountingDown,
  Interruption,
  MovingMarks,
  RecordEvent,
  Recording,
  RecordState,
  Reviewing,
  Setup,
  Stage,
  Verdict,
} from './state';

/** A camera may stop itself this long before our own clock reaches the limit. */
const LIMIT_SLACK_SEC = 1;
/** expo-camera can leave a recording unanswered for ever. Closing a ten-minute file takes far less. */
export const STOP_TIMEOUT_SEC = 20;

/** Failures that no marks could mend: the clip is gone, or has another shape than the picture that was marked. */
const BEYOND_MARKS = ['clip_removed', 'phone_turned'];

const FRAMING: Stage = { step: 'framing' };
const cutShort = (interruption: Interruption): Stage => ({ step: 'framing', interruption });

export function initialState(drill: DrillCode): RecordState {
  return { setup: { drill, marks: {} }, stage: FRAMING };
}

/** The steps in which a clip exists. Leaving them, by any event, deletes it unless a saved result names it. */
export function holdsClip(stage: Stage): boolean {
  return stage.step === 'recording' || 'take' in stage;
}

/** Not once Save has been pressed: a save that reports a failure may still have stored the number. */
export function canMoveMarks(drill: DrillCode, stage: Verdict): boolean {
  const open =
    stage.step === 'failed' ? !BEYOND_MARKS.includes(stage.failure.code) : stage.save === 'unsaved';
  return open && DRILLS[drill].marks !== 'none' && stage.take.uri !== undefined;
}

/** Part of a session of shots or touches is a shorter session. Half a jump or a run must not become a result. */
function survivesACut(drill: DrillCode): boolean {
  return DRILLS[drill].unit === 'percent' || DRILLS[drill].unit === 'count';
}

function nextSetup({ setup, stage }: RecordState, event: RecordEvent): Setup {
  if (event.type === 'spaceRead' && !holdsClip(stage)) {
    return { ...setup, allowance: recordingAllowance(DRILLS[setup.drill].maxClipSec, event.freeBytes) };
  }
  if (event.type !== 'record' || stage.step !== 'framing') return setup;
  // The clip's shape matters only if marks were placed on the preview.
  const previewAspect = DRILLS[setup.drill].marks === 'none' ? undefined : event.previewAspect;
  return { ...setup, marks: event.marks, previewAspect };
}

function duringFraming(stage: AtCamera, { allowance }: Setup, event: RecordEvent): Stage {
  if (event.type === 'record' && allowance) {
    return { step: 'countdown', lengthSec: event.countdownSec, secondsLeft: event.countdownSec };
  }
  if (event.type === 'interrupted' && event.by === 'cameraError') return cutShort(event.by);
  // The camera never starts by itself later on, when the athlete has come back to the app or freed space.
  if (stage.goingAgain && (event.type === 'interrupted' || allowance === null)) return FRAMING;
  return event.type === 'retake' ? FRAMING : stage;
}

function duringCountdown(stage: CountingDown, { allowance }: Setup, event: RecordEvent): Stage {
  if (!allowance || event.type === 'cancel') return FRAMING;
  if (event.type === 'interrupted') return cutShort(event.by);
  if (event.type === 'ticked' && event.elapsedSec < stage.lengthSec) {
    return { ...stage, secondsLeft: stage.lengthSec - event.elapsedSec };
  }
  const begins = event.type === 'ticked' || event.type === 'skipCountdown';
  return begins ? { step: 'recording', limit: allowance, elapsedSec: 0 } : stage;
}

function stopped(stage: Recording, by?: Interruption): Recording {
  return stage.stop ? stage : { ...stage, stop: { waitedSec: 0, by } };
}

function afterRecording(stage: Recording, { drill, marks }: Setup, elapsedSec: number): Stage {
  // A call or a lock can cut a clip short with no error.
  const unasked = !stage.stop && elapsedSec < stage.limit.maxSec - LIMIT_SLACK_SEC;
  if (unasked && !survivesACut(drill)) return cutShort('cameraError');
  const filmedSec = Math.min(stage.stop ? stage.elapsedSec : elapsedSec, stage.limit.maxSec);
  const stoppedBy = unasked ? 'cameraError' : stage.stop?.by;
  return { step: 'analysing', progress: 0, take: { filmedSec, stoppedBy, marks, keep: false } };
}

function duringRecording(stage: Recording, setup: Setup, event: RecordEvent): Stage {
  switch (event.type) {
    case 'stop':
      return stopped(stage);
    case 'spaceRead':
      return isDiskNearlyFull(event.freeBytes) ? stopped(stage, 'diskFull') : stage;
    case 'ticked': {
      if (stage.stop) {
        const stop = { ...stage.stop, waitedSec: stage.stop.waitedSec + 1 };
        return stop.waitedSec > STOP_TIMEOUT_SEC ? cutShort(stop.by ?? 'cameraError') : { ...stage, stop };
      }
      const later = { ...stage, elapsedSec: event.elapsedSec };
      return event.elapsedSec >= stage.limit.maxSec ? stopped(later) : later;
    }
    case 'recorded':
      return afterRecording(stage, setup, event.elapsedSec);
    case 'recordingLost':
      return cutShort(stage.stop?.by ?? event.to);
    case 'interrupted':
      if (survivesACut(setup.drill)) return stopped(stage, event.by);
      return event.by === 'backgrounded' && stage.stop ? stage : cutShort(event.by);
    default:
      return stage;
  }
}

function duringAnalysis(stage: Analysing, event: RecordEvent): Stage {
  switch (event.type) {
    case 'progressed':
      return { ...stage, progress: event.progress, secondsLeft: event.secondsLeft };
    case 'analysed': {
      const { outcome } = event;
      const { take, earlier } = stage;
      if (outcome.status === 'ready') return { step: 'result', take, measurement: outcome, save: 'unsaved' };
      return {
        step: 'failed',
        take,
        failure: outcome,
        earlier: earlier?.step === 'failed' ? earlier.earlier : earlier,
      };
    }
    case 'cancel':
      return stage.earlier ?? FRAMING;
    default:
      return stage;
  }
}

/** What a result and a failure both offer. */
function duringVerdict(stage: Verdict, { drill }: Setup, event: RecordEvent): Stage {
  if (event.type === 'moveMarks' && canMoveMarks(drill, stage)) {
    return { step: 'marking', take: stage.take, earlier: stage };
  }
  return event.type === 'retake' ? FRAMING : stage;
}

function duringReview(stage: Reviewing, setup: Setup, event: RecordEvent): Stage {
  if (stage.save === 'saving') {
    if (event.type === 'saved') {
      return stage.goAgain ? { step: 'framing', goingAgain: true } : { step: 'closed', saved: true };
    }
    return event.type === 'saveFailed' ? { ...stage, save: 'failed' } : stage;
  }
  if (event.type === 'keepChanged') return { ...stage, take: { ...stage.take, keep: event.keep } };
  if (event.type === 'save') return { ...stage, save: 'saving', goAgain: event.goAgain };
  return duringVerdict(stage, setup, event);
}

function duringMarking(stage: MovingMarks, event: RecordEvent): Stage {
  const { take, earlier } = stage;
  if (event.type === 'measureAgain') {
    return { step: 'analysing', progress: 0, take: { ...take, marks: event.marks }, earlier };
  }
  return event.type === 'cancel' ? earlier : stage;
}

function nextStage(stage: Stage, setup: Setup, event: RecordEvent): Stage {
  if (stage.step === 'closed') return stage;
  if (event.type === 'leave') return { step: 'closed', saved: false };
  if (event.type === 'filesReady' && 'take' in stage) {
    return { ...stage, take: { ...stage.take, ...event.files } };
  }
  switch (stage.step) {
    case 'framing':
      return duringFraming(stage, setup, event);
    case 'countdown':
      return duringCountdown(stage, setup, event);
    case 'recording':
      return duringRecording(stage, setup, event);
    case 'analysing':
      return duringAnalysis(stage, event);
    case 'result':
      return duringReview(stage, setup, event);
    case 'failed':
      return event.type === 'cancel' ? (stage.earlier ?? stage) : duringVerdict(stage, setup, event);
    case 'marking':
      return duringMarking(stage, event);
  }
}

/** Pure. An event that means nothing in the current step returns the same state. */
export function transition(state: RecordState, event: RecordEvent): RecordState {
  const setup = nextSetup(state, event);
  const stage = nextStage(state.stage, setup, event);
  return setup === state.setup && stage === state.stage ? state : { setup, stage };
}
