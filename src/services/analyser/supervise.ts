import type { Failure } from '@/analysis/contract';
import type { PageMessage, PageResult, PageTask } from '@/analysis/protocol';
import { type AttemptPage, stopIfCancelled } from './attemptPage';
import type { HostedFile } from './pageHost';

export interface Foreground {
  isActive(): boolean;
  /** Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
}

export interface Supervision {
  clip: HostedFile;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  foreground: Foreground;
}

/** A working page speaks ten times a second. This leaves room for a slow phone to compile a model. */
export const WATCHDOG_MS = 60_000;
/** A page that dies three times in plain view will not do better a fourth. */
const MAX_CRASHES = 3;

export const ANALYSER_STOPPED: Failure = {
  status: 'failed',
  code: 'analyser_stopped',
  reason: 'The analysis stopped before it finished. Close other apps and try again.',
};

interface PageEnd {
  /** Absent when the page crashed, hung or was cancelled. */
  result?: PageResult;
  leftForeground: boolean;
}

function runOnce(page: AttemptPage, task: PageTask, supervision: Supervision): Promise<PageEnd> {
  const { clip, signal, onProgress, foreground } = supervision;
  return new Promise((resolve) => {
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    let leftForeground = false;

    function watch(): void {
      clearTimeout(watchdog);
      // A suspended page is silent without being stuck.
      if (foreground.isActive()) watchdog = setTimeout(page.close, WATCHDOG_MS);
      else leftForeground = true;
    }

    function onMessage(message: PageMessage): void {
      watch();
      if (message.type === 'progress') onProgress(message.fraction);
    }

    function onEnd(result?: PageResult): void {
      clearTimeout(watchdog);
      stopListening();
      signal.removeEventListener('abort', page.close);
      resolve({ result, leftForeground });
    }

    page.start({ task, clip, onMessage, onEnd });
    const stopListening = foreground.onChange(watch);
    signal.addEventListener('abort', page.close);
    watch();
  });
}

function untilActive({ foreground, signal }: Supervision): Promise<void> {
  return new Promise((resolve) => {
    function check(): void {
      if (!foreground.isActive() && !signal.aborted) return;
      stopListening();
      signal.removeEventListener('abort', check);
      resolve();
    }
    const stopListening = foreground.onChange(check);
    signal.addEventListener('abort', check);
    check();
  });
}

/**
 * Runs a task to its end, on a fresh page each time that one dies. Phones take the decoder and the WebView
 * from a backgrounded app, so what goes wrong after that is never held against the clip.
 */
export async function supervise<Task extends PageTask>(
  page: AttemptPage,
  task: Task,
  supervision: Supervision,
): Promise<PageResult<Task>> {
  for (let crashes = 0; crashes < MAX_CRASHES;) {
    await untilActive(supervision);
    stopIfCancelled(supervision.signal);
    supervision.onProgress(0);
    const { result, leftForeground } = await runOnce(page, task, supervision);
    stopIfCancelled(supervision.signal);
    const lostDecoder = leftForeground && result?.status === 'failed' && result.code === 'unreadable';
    if (result && !lostDecoder) return result as PageResult<Task>;
    page.close();
    if (!leftForeground) crashes++;
  }
  return ANALYSER_STOPPED;
}
