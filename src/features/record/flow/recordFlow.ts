import type { Analyser, AnalysisRequest, OpenAnalyser, Outcome } from '@/analysis/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DrillCode } from '@/lib/drills';
import { isDiskNearlyFull, type Allowance } from '@/lib/recordingAllowance';
import type { Camera } from '@/services/camera/camera';
import type { ClipStore } from '@/features/clips/store/clipStore';
import type { HeldClip } from '@/features/clips/store/heldClip';
import type { Cleanup } from '@/features/clips/store/sweeper';
import { holdsClip, initialState, transition } from './machine';
import type { RecordAction, RecordEvent, RecordState, Reviewing, Stage } from './state';
import { createTimeLeft } from './timeLeft';

/** How an attempt ended, reported once the disk has been checked. */
export interface Ending {
  id: string;
  saved: 'no' | 'withoutClip' | 'withClip' | 'clipNotKept';
  cleanup: Cleanup;
}

export interface Clock {
  nowMs(): number;
  everySecond(tick: () => void, until: AbortSignal): void;
}

export interface FlowPorts {
  userId: string;
  clips: ClipStore;
  camera: Camera;
  openAnalyser: OpenAnalyser;
  clock: Clock;
  newId(): string;
  onEnding(ending: Ending): void;
}

interface Attempt {
  id: string;
  recordedAt: Date;
  clip: HeldClip;
  /** Made once, however often the clip is measured. Resolves with nothing if it cannot be made. */
  still?: Promise<string | undefined>;
  saved: Promise<Ending['saved']>;
}

/** The work of one step. Leaving the step aborts its signal, and what it reports after that is dropped. */
interface Work {
  signal: AbortSignal;
  report(event: RecordEvent): void;
}

const UNREADABLE: Outcome = {
  status: 'failed',
  code: 'unreadable',
  reason: 'The recording could not be opened',
};

/** Runs the record machine's side effects, outside React, so that no render or unmount can skip one. */
export class RecordFlow {
  readonly state: Omit<StoreApi<RecordState>, 'setState'>;
  private readonly current: StoreApi<RecordState>;
  private step = new AbortController();
  private attempt?: Attempt;
  /** Opened with the countdown, so that its models are ready by Stop, and closed with the attempt. */
  private analyser?: { analyse: Analyser; life: AbortController };

  constructor(
    drill: DrillCode,
    private readonly ports: FlowPorts,
  ) {
    this.state = this.current = createStore(() => initialState(drill));
    this.enter(this.state.getState());
  }

  readonly send = (action: RecordAction): void => this.apply(action);

  private apply(event: RecordEvent): void {
    const before = this.state.getState().stage;
    const state = transition(this.state.getState(), event);
    const { stage } = state;
    this.current.setState(state, true);
    if (stage.step !== before.step) {
      this.step.abort();
      this.step = new AbortController();
      if (!holdsClip(stage)) void this.endAttempt();
      this.enter(state);
    } else if (isStopping(stage) && stage !== before) {
      // Repeated each second, because a camera that is still starting ignores it.
      this.ports.camera.stop();
    } else if (isSaving(stage) && !isSaving(before) && this.attempt) {
      this.attempt.saved = this.save(this.attempt, state.setup.drill, stage);
    }
  }

  private work(): Work {
    const { signal } = this.step;
    return { signal, report: (event) => signal.aborted || this.apply(event) };
  }

  private enter({ stage, setup }: RecordState): void {
    const work = this.work();
    if (stage.step === 'framing' || stage.step === 'countdown' || stage.step === 'recording')
      this.watch(work);
    if (stage.step === 'countdown') {
      const life = new AbortController();
      this.analyser = { analyse: this.ports.openAnalyser(setup.drill, life.signal), life };
    }
    if (stage.step === 'recording') void this.record(work, stage.limit);
    if (!this.attempt || !this.analyser) return;
    if (stage.step === 'analysing') {
      const request = { drill: setup.drill, marks: stage.take.marks, previewAspect: setup.previewAspect };
      void this.analyse(work, this.analyser.analyse, this.attempt.clip, request);
    }
    if (stage.step === 'result') void this.showStill(work, this.attempt, stage);
  }

  /** Keeps time, and an eye on the disk, which other apps fill and empty too. */
  private watch({ signal, report }: Work): void {
    const { clock } = this.ports;
    const startMs = clock.nowMs();
    const readSpace = async (): Promise<void> =>
      report({ type: 'spaceRead', freeBytes: await this.freeBytes() });
    void readSpace();
    clock.everySecond(() => {
      report({ type: 'ticked', elapsedSec: Math.round((clock.nowMs() - startMs) / 1000) });
      void readSpace();
    }, signal);
  }

  private freeBytes(): Promise<number | null> {
    return this.ports.clips.freeBytes().catch(() => null);
  }

  private async record({ signal, report }: Work, limit: Allowance): Promise<void> {
    const { camera, clips, clock, newId } = this.ports;
    const startMs = clock.nowMs();
    const clip = clips.holdNewClip();
    this.attempt = { id: newId(), recordedAt: new Date(startMs), clip, saved: Promise.resolve('no') };
    signal.addEventListener('abort', () => camera.stop());
    try {
      await clip.record(() => camera.record(limit));
      report({ type: 'recorded', elapsedSec: (clock.nowMs() - startMs) / 1000 });
    } catch (error) {
      const overQuota = error instanceof Error && error.name === 'QuotaExceededError';
      const diskFull = overQuota || isDiskNearlyFull(await this.freeBytes());
      report({ type: 'recordingLost', to: diskFull ? 'diskFull' : 'cameraError' });
    }
  }

  private async analyse(
    work: Work,
    analyse: Analyser,
    clip: HeldClip,
    request: AnalysisRequest,
  ): Promise<void> {
    const { signal, report } = work;
    const timeLeft = createTimeLeft(this.ports.clock.nowMs);
    const onProgress = (progress: number): void =>
      report({ type: 'progressed', progress, secondsLeft: timeLeft(progress) });
    const outcome = await this.locate(work, clip)
      .then((clipUri) => analyse({ ...request, clipUri, signal, onProgress }))
      .catch(() => UNREADABLE);
    report({ type: 'analysed', outcome });
  }

  /** Tells the screen where the clip is, so that it can play it. */
  private async locate({ report }: Work, clip: HeldClip): Promise<string> {
    const uri = await clip.uri();
    report({ type: 'filesReady', files: { uri } });
    return uri;
  }

  private async showStill({ report }: Work, attempt: Attempt, { measurement }: Reviewing): Promise<void> {
    // The result stands without its picture.
    attempt.still ??= attempt.clip.still(measurement.details.highlightSec).catch(() => undefined);
    report({ type: 'filesReady', files: { stillUri: await attempt.still } });
  }

  private async save(attempt: Attempt, drillCode: DrillCode, stage: Reviewing): Attempt['saved'] {
    const work = this.work();
    const { report } = work;
    const { keep } = stage.take;
    const { id, recordedAt, clip } = attempt;
    const { value, confidence, details } = stage.measurement;
    const result = { id, userId: this.ports.userId, drillCode, recordedAt, value, confidence, details };
    try {
      const kept = await clip.save(result, keep);
      report({ type: 'saved' });
      if (kept) return 'withClip';
      return keep ? 'clipNotKept' : 'withoutClip';
    } catch {
      report({ type: 'saveFailed' });
      // Keeping the clip moves it, even if the row is then refused.
      if (keep) this.locate(work, clip).catch(() => undefined);
      return 'no';
    }
  }

  /** Every way out of an attempt comes through here. */
  private async endAttempt(): Promise<void> {
    this.analyser?.life.abort();
    this.analyser = undefined;
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = undefined;
    const cleanup = await attempt.clip.release();
    this.ports.onEnding({ id: attempt.id, saved: await attempt.saved, cleanup });
  }
}

function isStopping(stage: Stage): boolean {
  return stage.step === 'recording' && stage.stop !== undefined;
}

function isSaving(stage: Stage): stage is Reviewing & { save: 'saving' } {
  return stage.step === 'result' && stage.save === 'saving';
}
