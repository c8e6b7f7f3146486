import type {
  ByteRange,
  PageMessage,
  PageResult,
  PageTask,
  PrepareMessage,
  TaskKind,
} from '@/analysis/protocol';
import type { HostedFile, OpenPage, PageHost } from './pageHost';

export interface Analysis {
  task: PageTask;
  clip: HostedFile;
  /** Any sign of life. */
  onMessage(message: PageMessage): void;
  /** Called once. There is no result if the page died or was closed. */
  onEnd(result?: PageResult): void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The analysis was cancelled.');
}

/** An attempt's page. It opens at once, stays ready between analyses, and is replaced when next needed if it dies. */
export class AttemptPage {
  private page?: OpenPage;
  private isLoaded = false;
  private analysis?: Analysis;

  constructor(
    readonly host: PageHost,
    private readonly kind: TaskKind,
    private readonly until: AbortSignal,
  ) {
    this.open();
    until.addEventListener('abort', this.close);
  }

  /** One analysis at a time. Throws if the attempt is over. */
  start(analysis: Analysis): void {
    if (!this.page) this.open();
    this.analysis = analysis;
    this.sendStart();
  }

  readonly close = (): void => {
    this.page?.close();
    this.page = undefined;
    this.isLoaded = false;
    this.end();
  };

  private open(): void {
    stopIfCancelled(this.until);
    const page = this.host.open((message) => {
      if (page === this.page) this.hear(page, message);
    });
    this.page = page;
  }

  private sendStart(): void {
    if (!this.isLoaded || !this.analysis) return;
    this.page?.send({ type: 'start', task: this.analysis.task, clip: this.analysis.clip.file });
  }

  private end(result?: PageResult): void {
    const { analysis } = this;
    this.analysis = undefined;
    analysis?.onEnd(result);
  }

  private hear(page: OpenPage, message: PageMessage): void {
    this.analysis?.onMessage(message);
    switch (message.type) {
      case 'loaded': {
        const files = Object.entries(this.host.assets).map(([key, { file }]) => [key, file]);
        const assets: PrepareMessage['assets'] = Object.fromEntries(files);
        page.send({ type: 'prepare', kind: this.kind, assets });
        this.isLoaded = true;
        return this.sendStart();
      }
      case 'read':
        return void this.answerRead(page, message);
      case 'result':
        return this.end(message.result);
      case 'crashed':
        console.warn(`The analysis page stopped: ${message.detail}`);
        return this.close();
    }
  }

  /** The clip can be read only while it is being analysed. */
  private async answerRead(
    page: OpenPage,
    { id, key, start, end }: ByteRange & { id: number },
  ): Promise<void> {
    const file = key === 'clip' ? this.analysis?.clip : this.host.assets[key];
    try {
      const base64 = await file?.readBase64?.(start, end);
      if (base64 !== undefined && page === this.page) page.send({ type: 'bytes', id, base64 });
    } catch {
      if (page === this.page) this.close();
    }
  }
}
