// The page's own script: it starts the workers, feeds them bytes and relays what they say. Hosts cancel by closing it.
import type { ByteRange, HostMessage, PageMessage, StartMessage, WorkerMessage } from '../protocol';
import { Replies } from './replies';
import { chooseTransport, fromBase64, type RangeReader } from './transports';

/** The two workers' bundles, filled in by the build. */
declare const DECODING_WORKER: string;
declare const MEASURING_WORKER: string;
declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

const replies = new Replies<string>();

function tellHost(message: PageMessage): void {
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(message, '*');
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

const reportCrash = (error: unknown): void => tellHost({ type: 'crashed', detail: String(error) });

const askHost = async ({ key, start, end }: ByteRange): Promise<Uint8Array> =>
  fromBase64(await replies.ask((id) => tellHost({ type: 'read', id, key, start, end })));

function startWorker(source: string, readRange: RangeReader): Worker {
  const worker = new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));

  async function feed(id: number, range: ByteRange): Promise<void> {
    const bytes = await readRange(range);
    if (bytes.length !== range.end - range.start) throw new Error(`Reading ${range.key} came up short.`);
    worker.postMessage({ type: 'bytes', id, bytes } satisfies WorkerMessage, [bytes.buffer]);
  }

  worker.onerror = (event) => reportCrash(event.message);
  worker.onmessage = ({ data }: MessageEvent<PageMessage>) => {
    if (data.type === 'read') feed(data.id, data).catch(reportCrash);
    else tellHost(data);
  };
  return worker;
}

async function start(message: StartMessage): Promise<void> {
  const readRange = await chooseTransport(message.files, askHost);
  const { port1, port2 } = new MessageChannel();
  startWorker(DECODING_WORKER, readRange).postMessage(message satisfies WorkerMessage, [port1]);
  startWorker(MEASURING_WORKER, readRange).postMessage(message satisfies WorkerMessage, [port2]);
}

// Android's WebView dispatches on the document, which the window sees only while capturing.
addEventListener(
  'message',
  ({ data }: MessageEvent<HostMessage | string>) => {
    const message: HostMessage = typeof data === 'string' ? JSON.parse(data) : data;
    if (message.type === 'bytes') replies.answer(message.id, message.base64);
    else start(message).catch(reportCrash);
  },
  { capture: true },
);

addEventListener('load', () => tellHost({ type: 'loaded' }));
