import type { ByteRange, PageFiles } from '../protocol';

export type RangeReader = (range: ByteRange) => Promise<Uint8Array>;

export function fromBase64(base64: string): Uint8Array {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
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
export async function chooseTransport(files: PageFiles, askHost: RangeReader): Promise<RangeReader> {
  const probeUrl = files.poseLite.url;
  const readsUrls = probeUrl !== undefined && (await honoursRanges(probeUrl));
  return async (range) => {
    const { blob, url } = files[range.key];
    if (blob) return new Uint8Array(await blob.slice(range.start, range.end).arrayBuffer());
    return url && readsUrls ? readFileUrl(url, range.start, range.end) : askHost(range);
  };
}
