import { createReadStream, readFileSync, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import type { PageMessage, PageResult, PageTask } from '@/analysis/protocol';
import { AttemptPage } from '@/services/analyser/attemptPage';
import type { HostedFile, OpenPage, PageHost } from '@/services/analyser/pageHost';
import { supervise, type Supervision } from '@/services/analyser/supervise';
import { ASSET_KEYS, assetPath, PAGE_PATH } from './assets';
import { type HeadlessChromium, launchHeadless } from './headlessChromium';

/** How the page gets its bytes: `file` ranges as on Android, or `messages` as on iOS. */
export type Transport = 'file' | 'messages';

/** A host on this computer, with the clip that it will be given. */
export interface LocalHost extends PageHost {
  clip: HostedFile;
}

/** The origin that the page is given on iOS. Nothing is served there. */
const PHONE_ORIGIN = 'https://localhost/';

/** Under this, the page reads each frame back as RGB, as it must on a phone. */
export const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 14; wv) AppleWebKit/537.36 Chrome/130.0.0.0 Mobile Safari/537.36';
export const READ_FILES = '--allow-file-access-from-files';

export const launchChromium = (extraArgs = [READ_FILES]): Promise<HeadlessChromium> =>
  launchHeadless(extraArgs);

export function localFiles(clipPath: string, transport: Transport): Omit<LocalHost, 'open'> {
  const hosted = (path: string): HostedFile => ({
    file: { size: statSync(path).size, url: transport === 'file' ? pathToFileURL(path).href : undefined },
    readBase64: async (start, end) =>
      (await buffer(createReadStream(path, { start, end: end - 1 }))).toString('base64'),
  });
  const assets = Object.fromEntries(ASSET_KEYS.map((key) => [key, hosted(assetPath(key))]));
  return { assets: assets as PageHost['assets'], clip: hosted(clipPath) };
}

/** The parts of DevTools' events that are read here. */
interface PageEvent {
  payload: string;
  executionContextId: number;
  requestId: string;
}

function openTab(
  browser: HeadlessChromium,
  transport: Transport,
  onMessage: (message: PageMessage) => void,
): OpenPage {
  const crashed = (detail: unknown = 'Chromium ended the page.'): void =>
    onMessage({ type: 'crashed', detail: String(detail) });
  let sessionId = '';
  let executionContextId: number | undefined;
  const command = (method: string, params?: object): Promise<unknown> =>
    browser.send(method, params, sessionId).catch(crashed);

  function onEvent(method: string, event: PageEvent): void {
    if (method === 'Inspector.targetCrashed') crashed();
    if (method === 'Runtime.bindingCalled') {
      executionContextId = event.executionContextId;
      onMessage(JSON.parse(event.payload));
    }
    if (method === 'Fetch.requestPaused') {
      void command('Fetch.fulfillRequest', {
        requestId: event.requestId,
        responseCode: 200,
        responseHeaders: [{ name: 'content-type', value: 'text/html' }],
        body: readFileSync(PAGE_PATH, 'base64'),
      });
    }
  }

  async function load(): Promise<object> {
    const target = await browser.send<object>('Target.createTarget', { url: 'about:blank' });
    ({ sessionId } = await browser.send<{ sessionId: string }>('Target.attachToTarget', {
      ...target,
      flatten: true,
    }));
    browser.events.on(sessionId, onEvent).on('exit', crashed);
    await Promise.all([
      ...['Inspector', 'Runtime', 'Page'].map((domain) => command(`${domain}.enable`)),
      command('Runtime.addBinding', { name: 'tellHost' }),
      command('Page.addScriptToEvaluateOnNewDocument', {
        source: 'window.ReactNativeWebView = { postMessage: (text) => tellHost(text) }',
      }),
      transport === 'messages' && command('Fetch.enable', { patterns: [{ urlPattern: PHONE_ORIGIN }] }),
    ]);
    void command('Page.navigate', {
      url: transport === 'file' ? pathToFileURL(PAGE_PATH).href : PHONE_ORIGIN,
    });
    return target;
  }
  const loading = load();
  loading.catch(crashed);

  const receiver = transport === 'file' ? 'document' : 'window';
  return {
    send: (message) =>
      void command('Runtime.callFunctionOn', {
        executionContextId,
        functionDeclaration: `(data) => ${receiver}.dispatchEvent(new MessageEvent('message', { data }))`,
        arguments: [{ value: JSON.stringify(message) }],
      }),
    close: () =>
      void loading
        .then((target) => {
          browser.events.off(sessionId, onEvent).off('exit', crashed);
          return browser.send('Target.closeTarget', target);
        })
        // A page that never opened, or whose browser has gone, is closed already.
        .catch(() => undefined),
  };
}

/** Plays react-native-webview's part, so the page runs here just as it does on a phone. */
export const chromiumHost = (
  browser: HeadlessChromium,
  clipPath: string,
  transport: Transport = 'file',
): LocalHost => ({
  ...localFiles(clipPath, transport),
  open: (onMessage) => openTab(browser, transport, onMessage),
});

export type TaskOptions = Partial<Pick<Supervision, 'signal' | 'onProgress'>>;

/** Runs a task on a page of its own, on a computer, where nothing is ever backgrounded. */
export async function runTask<Task extends PageTask>(
  host: LocalHost,
  task: Task,
  { signal = new AbortController().signal, onProgress = () => undefined }: TaskOptions = {},
): Promise<PageResult<Task>> {
  const page = new AttemptPage(host, 'probe' in task ? task.probe : task.drill, signal);
  const foreground = { isActive: () => true, onChange: () => () => undefined };
  try {
    return await supervise(page, task, { clip: host.clip, signal, onProgress, foreground });
  } finally {
    page.close();
  }
}
