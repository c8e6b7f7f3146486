import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import type { AnalysisJob, Failure } from '@/analysis/contract';
import type { PageResult, PageTask, TaskKind } from '@/analysis/protocol';
import { Refusal } from '@/analysis/refusal';
import { AttemptPage, stopIfCancelled } from './attemptPage';
import { createHost, hostedClip } from './host';
import { ANALYSER_STOPPED, type Foreground, supervise } from './supervise';

const foreground: Foreground = {
  // iOS is "inactive" under a notification or the control centre, where the page keeps running.
  isActive: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** A phone that deletes the unpacked models this often has no room for them. */
const MAX_UNPACKINGS = 3;

const NO_ROOM: Failure = {
  status: 'failed',
  code: 'low_space',
  reason: 'The phone is too low on space to measure this. Free about 1 GB and record again.',
};

type TaskJob = Pick<AnalysisJob, 'clipUri' | 'signal' | 'onProgress'>;

function failureToStart(error: unknown): Failure {
  if (error instanceof Refusal) return error.toFailure();
  console.warn('The analysis could not start.', error);
  return ANALYSER_STOPPED;
}

/** Runs one attempt's tasks on this platform's host of the analysis page, which it starts at once. */
export class TaskRunner {
  private readonly turns = new Mutex();
  private opening: Promise<AttemptPage>;
  private seenClipUri?: string;

  constructor(
    private readonly kind: TaskKind,
    private readonly until: AbortSignal,
  ) {
    this.opening = this.open();
    // It is tried again, and reported, when there is a clip.
    this.opening.catch(() => undefined);
  }

  /** Moves to a new host if this one loses a file. */
  run<Task extends PageTask>(
    task: Task,
    { clipUri, signal, onProgress }: TaskJob,
  ): Promise<PageResult<Task>> {
    return this.turns.runExclusive(async () => {
      for (let unpackings = 0; unpackings < MAX_UNPACKINGS; unpackings++) {
        const ready = await hostedClip(clipUri)
          .then(async (clip) => ({ clip, page: await this.pageFor(clipUri, unpackings > 0) }))
          .catch(failureToStart);
        [signal, this.until].forEach(stopIfCancelled);
        if ('status' in ready) return ready as PageResult<Task>;
        const { clip, page } = ready;
        const result = await supervise(page, task, { clip, signal, onProgress, foreground });
        const hasLostFile =
          result.status === 'failed' && ((await clip.isGone?.()) || (await page.host.hasLostFile?.()));
        if (!hasLostFile) return result;
      }
      return NO_ROOM as PageResult<Task>;
    });
  }

  private async open(): Promise<AttemptPage> {
    return new AttemptPage(await createHost(), this.kind, this.until);
  }

  /** No page ever sees two clips. */
  private async pageFor(clipUri: string, mustBeNew: boolean): Promise<AttemptPage> {
    const isOtherClip = (this.seenClipUri ?? clipUri) !== clipUri;
    this.seenClipUri = clipUri;
    const page = await this.opening.catch(() => undefined);
    if (page && !mustBeNew && !isOtherClip) return page;
    page?.close();
    return (this.opening = this.open());
  }
}
