// The page's own script: it starts the worker, feeds it bytes and relays what it says. Hosts cancel by closing it.
import type { ByteRange, HostMessage, PageMessage, StartMessage, WorkerMessage } from '../protocol';
import { Replies } from './replies';
import { chooseTransport, fromBase64 } from './transports';

/** The bundled `worker.ts`, filled in by the build. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

const replies = new Replies<string>();

function tellHost(message: PageMessage): void {
  if (typeof ReactNativeWebView === 'undefined') parent.postMessage(message, '*');
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

const reportCrash = (error: unknown): void => tellHost({ type: 'crashed', detail: String(error) });

const askHost = async ({ key, start, end }: ByteRange): Promise<Uint8Array> =>
  fromBase64(await replies.ask((id) => tellHost({ type: 'read', id, key, start, end })));

async function start(message: StartMessage): Promise<void> {
  const worker = new Worker(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })));
  const readRange = await chooseTransport(message.files, askHost);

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
  worker.postMessage(message satisfies WorkerMessage);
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
