import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import type Sqlite from 'libsql';
import type { Analyser, Outcome } from '@/analysis/contract';
import type { ClipStore } from '@/features/clips/store/clipStore';
import type { ClipFileSystem } from '@/services/clips/fileSystem';
import type { HeldClip } from '@/features/clips/store/heldClip';
import { openStorage } from '@/features/clips/store/openStorage';
import { RecordFlow, type Ending } from '@/features/record/flow/recordFlow';
import type { Stage } from '@/features/record/flow/state';
import type { DrillCode } from '@/lib/drills';
import { MemoryFiles } from '../support/memoryFiles';
import { Process, type Fault } from './faultyDevice';
import { attemptOf, CLIP_BYTES, Promises, type Story } from './promises';

/** Listed here, and not read from the app, so that the app is held to it. */
const STEPS_WITH_A_CLIP = ['recording', 'analysing', 'result', 'failed', 'marking'];

/** What `deviceFiles` is, for the process that is running. */
export const running = {} as { files: ClipFileSystem };

/** A phone, the real app code on it, and the libraries that answer whenever the test says. */
export class World {
  readonly disk = new MemoryFiles();
  readonly promises: Promises;
  userId = 'ana';
  nowMs = 0;
  /** How many this process has met. */
  faults = 0;
  process!: Process;
  clips?: ClipStore;
  flow?: RecordFlow;
  story?: Story;
  poster?: { id: string; held: HeldClip };
  recordings: { id: string; answer(ok: boolean): void }[] = [];
  analyses: ((outcome: Outcome) => void)[] = [];
  readonly openAnalysers = new Set<AbortSignal>();
  tickers = new Set<() => void>();
  /** Attempts whose kept clip has been viewed. A poster may still be being written when its clip goes. */
  readonly postered = new Set<string>();
  /** Broken promises noticed inside callbacks, where a throw would be swallowed. */
  readonly breaches: string[] = [];

  constructor(
    private readonly sqlite: Sqlite.Database,
    readonly note: (event: string) => void,
  ) {
    if (sqlite.inTransaction) sqlite.exec('rollback');
    sqlite.exec('delete from drill_results');
    this.promises = new Promises(this.disk, sqlite);
    this.relaunch();
  }

  get stage() {
    return this.flow?.state.getState().stage;
  }

  /** Kills the process, wherever it is, and starts another. */
  relaunch() {
    if (this.stage) this.note(`killed while ${this.stage.step}`);
    if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
    Object.assign(this, { clips: undefined, flow: undefined, story: undefined, poster: undefined });
    Object.assign(this, { recordings: [], analyses: [], tickers: new Set(), faults: 0 });
    this.openAnalysers.clear();
    this.process = new Process(this.disk, this.sqlite);
    running.files = this.process.files;
    openStorage(this.process.openDatabase).then(
      ({ clips }) => (this.clips = clips),
      () => this.note('database failed to open'),
    );
  }

  openFlow(drill: DrillCode) {
    const { userId } = this;
    const stories: Story[] = [];
    const flow = new RecordFlow(drill, {
      userId,
      clips: this.clips!,
      camera: { record: () => this.film(this.story!.id), stop: () => undefined },
      openAnalyser: (_drill, until) => this.openAnalyser(until),
      clock: {
        nowMs: () => this.nowMs,
        everySecond: (tick, until) => {
          this.tickers.add(tick);
          until.addEventListener('abort', () => this.tickers.delete(tick));
        },
      },
      newId: () => {
        stories.push((this.story = this.promises.begin(userId)));
        return this.story.id;
      },
      onEnding: (ending) =>
        this.hear(
          ending,
          stories.find(({ id }) => id === ending.id)!,
        ),
    });
    flow.state.subscribe(({ stage }, before) => {
      if (stage.step === before.stage.step) return;
      this.noteArrival(stage, before.stage);
      const saved = stage.step === 'closed' ? stage.saved : stage.step === 'framing' && stage.goingAgain;
      if (saved) stories.at(-1)!.toldSaved = true;
    });
    this.flow = flow;
  }

  /** Lets one waiting operation through. */
  async step(pick: number, fault?: Fault) {
    const { waiting } = this.process;
    if (fault) this.note(`${fault} while ${this.describe()}`);
    if (fault === 'crash') this.relaunch();
    else waiting.splice(pick % waiting.length, 1)[0](fault);
    if (fault && fault !== 'crash') this.faults++;
    await this.check();
  }

  async settle() {
    await this.check();
    while (this.process.waiting.length > 0) await this.step(0);
  }

  async check() {
    await setImmediate();
    assert.deepEqual(this.breaches, []);
    this.promises.assertNothingLost();
    const { stage } = this;
    const step = stage?.step;
    const inAttempt = ['countdown', ...STEPS_WITH_A_CLIP].includes(step ?? '');
    assert.equal(this.openAnalysers.size, Number(inAttempt), `open analysers while ${step}`);
    if (stage && 'take' in stage) {
      const name = `${this.story!.id}.mp4`;
      const exists = ['camera', 'kept'].some(
        (folder) => this.disk.sizes.get(`${folder}/${name}`) === CLIP_BYTES,
      );
      assert(exists || this.story!.lostOutsideTheApp, 'the clip on screen was deleted');
      for (const uri of [stage.take.uri, stage.take.stillUri]) {
        assert(!uri || uri.includes(`/${name}`), `${uri} is replayed for ${name}`);
      }
      const stills = this.disk.paths().filter((path) => path.startsWith(`stills/${name}`));
      assert(stills.length <= 1 || this.postered.has(this.story!.id), `${stills} were made of one clip`);
    }
    if (this.process.waiting.length === 0) this.assertRuleHolds();
  }

  /** Once the app is idle, a stray file is allowed only after a fault, and only while the athlete is told. */
  private assertRuleHolds() {
    if (!this.clips) {
      const scratch = this.disk.paths().filter((path) => !path.startsWith('kept/'));
      assert(scratch.length === 0 || this.faults > 1, `a failed launch left ${scratch}`);
      return;
    }
    const strays = this.promises.strays((path) => this.isOnScreenOrUnnamed(path));
    const stuck = this.clips.isStuck.getState();
    assert(strays.length === 0 || stuck, `${strays} left behind, and nobody is told`);
    assert(!stuck || this.faults > 0, `${strays} reported as stuck, though nothing failed`);
    if (stuck) this.note('stuck file shown');
  }

  private isOnScreenOrUnnamed(path: string) {
    const id = attemptOf(path);
    const step = this.stage?.step ?? '';
    if (id === this.story?.id && STEPS_WITH_A_CLIP.includes(step)) return true;
    if (path.startsWith('stills/'))
      return id === this.poster?.id && this.promises.keptPaths().includes(`kept/${id}.mp4`);
    // A camera that fails never names its file, so it cannot be told from a recording that is running.
    return step === 'recording' && !this.process.received.has(path);
  }

  /** An analyser lives from its attempt's countdown to its end, and is shown no other attempt's clip. */
  private openAnalyser(until: AbortSignal): Analyser {
    const earlier = this.story;
    let seenUri: string | undefined;
    this.openAnalysers.add(until);
    until.addEventListener('abort', () => this.openAnalysers.delete(until));
    return ({ clipUri }) => {
      const isEarlierClip = earlier && clipUri.includes(`/${earlier.id}.`);
      if (isEarlierClip || (seenUri ??= clipUri) !== clipUri) this.breaches.push(`analysed ${clipUri} again`);
      return new Promise((resolve) => this.analyses.push(resolve));
    };
  }

  /** Like expo-camera, it creates its file at once, and may write it again after it has been deleted. */
  private film(id: string) {
    const path = `camera/${id}.mp4`;
    this.disk.sizes.set(path, 1);
    return new Promise<{ uri: string }>((resolve, reject) => {
      const answer = (ok: boolean) => {
        if (id !== this.story?.id || this.stage?.step !== 'recording') this.note('late recording');
        this.disk.sizes.set(path, ok ? CLIP_BYTES : 1);
        if (ok) resolve({ uri: `file:///${path}` });
        else reject(new Error('The camera failed'));
      };
      this.recordings.push({ id, answer });
    });
  }

  private noteArrival(stage: Stage, before: Stage) {
    this.note(`${before.step} to ${stage.step}`);
    if (before.step === 'framing' && before.goingAgain) this.note('went again');
    if (stage.step === 'result' && stage.take.stoppedBy) this.note(`measured after ${stage.take.stoppedBy}`);
    if (stage.step !== 'analysing' && 'take' in stage && stage.take.uri)
      this.note(`replayed while ${stage.step}`);
  }

  private hear({ saved, cleanup }: Ending, story: Story) {
    this.note(`ended: saved ${saved}`);
    story.toldSaved ||= saved !== 'no';
    story.toldKept ||= saved === 'withClip';
    if (cleanup === 'deleted') this.expectGone(story.id);
  }

  /** For the moment that the app says "deleted". */
  private expectGone(id: string) {
    const isPoster = (path: string) => path.startsWith('stills/') && this.postered.has(id);
    const left = this.promises.strays((path) => attemptOf(path) !== id || isPoster(path));
    if (left.length > 0) this.breaches.push(`said deleted, but left ${left}`);
  }

  private describe() {
    const { stage } = this;
    if (!this.clips) return 'launching';
    return stage?.step === 'result' && stage.save === 'saving' ? 'saving' : (stage?.step ?? 'browsing');
  }
}
