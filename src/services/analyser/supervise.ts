import type { Failure } from '@/analysis/contract';
import type {
  ByteRange,
  HostMessage,
  PageFiles,
  PageMessage,
  PageResult,
  PageTask,
} from '@/analysis/protocol';

export interface OpenPage {
  send(message: HostMessage): void;
  close(): void;
}

/** One way to run the analysis page: a WebView, a frame or a headless browser. */
export interface PageHost {
  files: PageFiles;
  /** Starts a fresh page. If the page dies, the host passes on a `crashed` message for it. */
  open(onMessage: (message: PageMessage) => void): OpenPage;
  /** For pages that cannot read the files themselves. */
  readBase64?(range: ByteRange): Promise<string>;
  /** For hosts whose files the system may delete during an analysis. */
  hasLostFile?(): Promise<boolean>;
}

export interface Foreground {
  isActive(): boolean;
  /** Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
}

export interface Supervision {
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

function runPage(host: PageHost, task: PageTask, supervision: Supervision): Promise<PageEnd> {
  const { signal, onProgress, foreground } = supervision;
  return new Promise((resolve) => {
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    let leftForeground = false;
    let ended = false;

    function watch(): void {
      clearTimeout(watchdog);
      // A suspended page is silent without being stuck.
      if (foreground.isActive()) watchdog = setTimeout(abandon, WATCHDOG_MS);
      else leftForeground = true;
    }

    function end(result?: PageResult): void {
      if (ended) return;
      ended = true;
      clearTimeout(watchdog);
      stopListening();
      signal.removeEventListener('abort', abandon);
      page.close();
      resolve({ result, leftForeground });
    }

    const abandon = (): void => end();

    function onMessage(message: PageMessage): void {
      if (ended) return;
      watch();
      switch (message.type) {
        case 'loaded':
          return page.send({ type: 'start', task, files: host.files });
        case 'progress':
          return onProgress(message.fraction);
        case 'read':
          return void host.readBase64?.(message).then((base64) => {
            if (!ended) page.send({ type: 'bytes', id: message.id, base64 });
          }, abandon);
        case 'result':
          return end(message.result);
        case 'crashed':
          console.warn(`The analysis page stopped: ${message.detail}`);
          return end();
      }
    }

    const page = host.open(onMessage);
    const stopListening = foreground.onChange(watch);
    signal.addEventListener('abort', abandon);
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
  host: PageHost,
  task: Task,
  supervision: Supervision,
): Promise<PageResult<Task>> {
  for (let crashes = 0; crashes < MAX_CRASHES;) {
    await untilActive(supervision);
    stopIfCancelled(supervision.signal);
    supervision.onProgress(0);
    const { result, leftForeground } = await runPage(host, task, supervision);
    stopIfCancelled(supervision.signal);
    const lostDecoder = leftForeground && result?.status === 'failed' && result.code === 'unreadable';
    if (result && !lostDecoder) return result as PageResult<Task>;
    if (!leftForeground) crashes++;
  }
  return ANALYSER_STOPPED;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The analysis was cancelled.');
}
