import { createReadStream, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { type Browser, chromium, type Page } from 'playwright-core';
import type {
  FileKey,
  PageFiles,
  PageMessage,
  PageResult,
  PageTask,
  StartMessage,
} from '@/analysis/protocol';
import { type PageHost, supervise, type Supervision } from '@/services/analyser/supervise';
import { chromiumPath, QUIET_CHROMIUM_ARGS } from '../chromium';
import { ASSET_KEYS, assetPath, PAGE_PATH } from './assets';

/**
 * How the page gets its bytes: `blobs` as on web, `file` ranges as on Android, or `messages` as on iOS. Only
 * `blobs` suits long clips here, because Chromium keeps what the other two carry for its DevTools client.
 */
export type Transport = 'blobs' | 'file' | 'messages';

const FILE_KEYS: FileKey[] = ['clip', ...ASSET_KEYS];

/** The origin that the page is given on iOS. Nothing is served there. */
const PHONE_ORIGIN = 'https://localhost/';

export const launchChromium = (extraArgs = ['--allow-file-access-from-files']): Promise<Browser> =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [...QUIET_CHROMIUM_ARGS, '--disable-gpu', ...extraArgs],
  });

const pathFor = (key: FileKey, clipPath: string): string =>
  key === 'clip' ? resolve(clipPath) : assetPath(key);

/** The files of one analysis as a host on this computer offers them. */
export function localFiles(clipPath: string, transport: Transport): Omit<PageHost, 'open'> {
  const pathOf = (key: FileKey): string => pathFor(key, clipPath);
  const entries = FILE_KEYS.map((key) => [
    key,
    {
      size: statSync(pathOf(key)).size,
      url: transport === 'file' ? pathToFileURL(pathOf(key)).href : undefined,
    },
  ]);
  return {
    files: Object.fromEntries(entries) as PageFiles,
    readBase64: async ({ key, start, end }) =>
      (await buffer(createReadStream(pathOf(key), { start, end: end - 1 }))).toString('base64'),
  };
}

async function load(
  page: Page,
  transport: Transport,
  onMessage: (message: PageMessage) => void,
): Promise<void> {
  page.on('crash', () => onMessage({ type: 'crashed', detail: 'Chromium ended the page.' }));
  await page.exposeFunction('tellHost', (text: string) => onMessage(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => tellHost(text) }');
  if (transport === 'messages') await page.route(PHONE_ORIGIN, (route) => route.fulfill({ path: PAGE_PATH }));
  await page.goto(transport === 'messages' ? PHONE_ORIGIN : pathToFileURL(PAGE_PATH).href);
}

/** A file picker is the one way to hand a page files without copying them. */
async function startWithBlobs(page: Page, start: StartMessage, clipPath: string): Promise<void> {
  const picker = await page.evaluateHandle(() =>
    Object.assign(document.createElement('input'), { type: 'file', multiple: true }),
  );
  await picker.setInputFiles(FILE_KEYS.map((key) => pathFor(key, clipPath)));
  await picker.evaluate(
    ({ files }, { keys, data }) => {
      keys.forEach((key, i) => Object.assign(data.files[key], { blob: files?.[i] }));
      dispatchEvent(new MessageEvent('message', { data }));
    },
    { keys: FILE_KEYS, data: start },
  );
}

/** Plays react-native-webview's part, so the page runs here just as it does on a phone. */
export function chromiumHost(browser: Browser, clipPath: string, transport: Transport = 'blobs'): PageHost {
  const target = transport === 'file' ? 'document' : 'window';
  return {
    ...localFiles(clipPath, transport),
    open(onMessage) {
      const opening = browser.newPage();
      const withPage = (use: (page: Page) => Promise<unknown>): void =>
        void opening.then(use).catch((error) => onMessage({ type: 'crashed', detail: String(error) }));
      withPage((page) => load(page, transport, onMessage));
      return {
        send(message) {
          if (transport === 'blobs' && message.type === 'start') {
            return withPage((page) => startWithBlobs(page, message, clipPath));
          }
          const event = `new MessageEvent('message', ${JSON.stringify({ data: JSON.stringify(message) })})`;
          withPage((page) => page.evaluate(`${target}.dispatchEvent(${event})`));
        },
        close: () => withPage((page) => page.close()),
      };
    },
  };
}

/** Runs a task on a computer, where nothing is ever backgrounded. */
export const runTask = <Task extends PageTask>(
  host: PageHost,
  task: Task,
  options: Partial<Supervision> = {},
): Promise<PageResult<Task>> =>
  supervise(host, task, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
    foreground: { isActive: () => true, onChange: () => () => undefined },
    ...options,
  });
