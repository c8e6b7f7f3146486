import { Semaphore } from 'async-mutex';
import { range } from 'd3-array';
import { type ByteRange, type PageFile, RANGE_BYTES } from '../protocol';

export type RangeReader = (file: PageFile, range: ByteRange) => Promise<Uint8Array>;
type Base64Reader = (range: ByteRange) => Promise<string>;

/** Enough for the host to read one piece while another crosses the bridge. Each is copied several times on its way. */
const piecesUnderWay = new Semaphore(3);

async function readThroughHost(askHost: Base64Reader, { key, start, end }: ByteRange): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - start);
  async function readPiece(from: number): Promise<void> {
    const to = Math.min(end, from + RANGE_BYTES);
    const text = atob(await askHost({ key, start: from, end: to }));
    if (text.length !== to - from) throw new Error(`The host’s piece of ${key} came up short.`);
    const piece = bytes.subarray(from - start);
    for (let i = 0; i < text.length; i++) piece[i] = text.charCodeAt(i);
  }
  await Promise.all(
    range(start, end, RANGE_BYTES).map((from) => piecesUnderWay.runExclusive(() => readPiece(from))),
  );
  return bytes;
}

/** XHR, because `fetch` refuses `file:` URLs. */
function readFileUrl(url: string, start: number, end: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.setRequestHeader('Range', `bytes=${start}-${end - 1}`);
    request.onload = () => resolve(new Uint8Array(request.response));
    request.onerror = () => reject(new Error('A file could not be read.'));
    request.send();
  });
}

/** Asks for a few bytes from inside a small file: a WebView that ignores ranges would send a whole clip. */
async function honoursRanges(url: string): Promise<boolean> {
  const modelSignature = 'TFL3';
  const bytes = await readFileUrl(url, 4, 8).catch(() => undefined);
  return bytes?.length === modelSignature.length && String.fromCharCode(...bytes) === modelSignature;
}

/** The cheapest way to the files that works here. Asking the host works everywhere, but copies the most. */
export function chooseTransport(model: PageFile, askHost: Base64Reader): RangeReader {
  const readsUrls = model.url !== undefined && honoursRanges(model.url);
  return async ({ blob, url }, wanted) => {
    const { start, end } = wanted;
    if (blob) return new Uint8Array(await blob.slice(start, end).arrayBuffer());
    return url && (await readsUrls) ? readFileUrl(url, start, end) : readThroughHost(askHost, wanted);
  };
}
