// The page's own script: it starts the workers, feeds them bytes and relays what they say. Hosts cancel by closing it.
import type {
  ByteRange,
  FileKey,
  HostMessage,
  PageFile,
  PageMessage,
  PrepareMessage,
  StartMessage,
  WorkerMessage,
} from '../protocol';
import { Replies } from './replies';
import { chooseTransport, type RangeReader } from './transports';

/** The workers' bundles, filled in by the build. */
declare const DECODING_WORKER: string;
declare const MEASURING_WORKER: string;
declare const MODEL_WORKER: string;
declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

function tellHost(message: PageMessage): void {
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(message, '*');
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

const reportCrash = (error: unknown): void => tellHost({ type: 'crashed', detail: String(error) });

const replies = new Replies<string>();

const askHost = (range: ByteRange): Promise<string> =>
  replies.ask((id) => tellHost({ type: 'read', id, ...range }));

/** The models last as long as the page. The two workers that hold frames last for one analysis. */
class Workers {
  private readonly files: Partial<Record<FileKey, PageFile>>;
  private readonly readRange: RangeReader;
  private readonly models: Worker;
  private frameHolders?: [decoding: Worker, measuring: Worker];

  constructor(message: PrepareMessage) {
    this.files = { ...message.assets };
    this.readRange = chooseTransport(message.assets.poseFull, askHost);
    this.models = this.spawn(MODEL_WORKER);
    this.models.postMessage(message satisfies WorkerMessage);
    this.spawnFrameHolders();
  }

  start(message: StartMessage): void {
    const [decoding, measuring] = this.frameHolders ?? this.spawnFrameHolders();
    const [frames, calls] = [new MessageChannel(), new MessageChannel()];
    this.files.clip = message.clip;
    decoding.postMessage(message, [frames.port1]);
    measuring.postMessage(message, [frames.port2, calls.port1]);
    this.models.postMessage(message, [calls.port2]);
  }

  private spawnFrameHolders(): [Worker, Worker] {
    return (this.frameHolders = [this.spawn(DECODING_WORKER), this.spawn(MEASURING_WORKER)]);
  }

  private endAnalysis(): void {
    for (const worker of this.frameHolders ?? []) {
      worker.onmessage = null;
      worker.terminate();
    }
    this.frameHolders = this.files.clip = undefined;
  }

  private spawn(source: string): Worker {
    const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
    worker.onerror = (event) => reportCrash(event.message);
    worker.onmessage = ({ data }: MessageEvent<PageMessage>) => {
      if (data.type === 'read') return void this.feed(worker, data).catch(reportCrash);
      tellHost(data);
      if (data.type === 'result') this.endAnalysis();
    };
    return worker;
  }

  private async feed(worker: Worker, { id, key, start, end }: ByteRange & { id: number }): Promise<void> {
    const file = this.files[key];
    const bytes = file && (await this.readRange(file, { key, start, end }));
    if (bytes?.length !== end - start) throw new Error(`Reading ${key} came up short.`);
    worker.postMessage({ type: 'bytes', id, bytes } satisfies WorkerMessage, [bytes.buffer]);
  }
}

let workers: Workers | undefined;

// Android's WebView dispatches on the document, which the window sees only while capturing.
addEventListener(
  'message',
  ({ data }: MessageEvent<HostMessage | string>) => {
    const message: HostMessage = typeof data === 'string' ? JSON.parse(data) : data;
    if (message.type === 'bytes') replies.answer(message.id, message.base64);
    else if (message.type === 'prepare') workers = new Workers(message);
    else workers?.start(message);
  },
  { capture: true },
);

addEventListener('error', (event) => reportCrash(event.message));
addEventListener('load', () => tellHost({ type: 'loaded' }));
