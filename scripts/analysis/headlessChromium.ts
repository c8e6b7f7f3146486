// Chromium over its DevTools pipe. Playwright would take longer to load than a jump takes to measure, and
// makes the browser keep every range that the page reads.
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable, Writable } from 'node:stream';
import { chromiumPath, QUIET_CHROMIUM_ARGS } from '../chromium';

const HEADLESS_ARGS = [
  '--headless',
  '--remote-debugging-pipe',
  '--no-startup-window',
  // The sandbox does not start as root, which is how containers run.
  '--no-sandbox',
  '--disable-gpu',
  '--disable-extensions',
  '--disable-component-extensions-with-background-pages',
  '--disable-default-apps',
  '--disable-breakpad',
  '--disable-field-trial-config',
  '--disable-dev-shm-usage',
  '--disable-renderer-backgrounding',
  '--disable-background-timer-throttling',
  '--password-store=basic',
  '--use-mock-keychain',
];

interface DevToolsMessage {
  id?: number;
  sessionId?: string;
  method?: string;
  params?: unknown;
  result?: unknown;
  error?: { message: string };
}

export interface HeadlessChromium {
  /** A DevTools command, to the browser or to the page of a session. */
  send<Result>(method: string, params?: object, sessionId?: string): Promise<Result>;
  /** Emits each DevTools event under its session's id, with its method and parameters, and `exit`. */
  events: EventEmitter;
  close(): Promise<void>;
}

/** Each message ends with a zero byte. */
function onEachMessage(pipe: Readable, handle: (message: DevToolsMessage) => void): void {
  let unfinished = '';
  pipe.setEncoding('utf8').on('data', (text: string) => {
    const messages = (unfinished + text).split('\0');
    unfinished = messages.pop() ?? '';
    for (const message of messages) handle(JSON.parse(message));
  });
}

export async function launchHeadless(extraArgs: string[]): Promise<HeadlessChromium> {
  const path = chromiumPath();
  const profile = mkdtempSync(join(tmpdir(), 'drill-chromium-'));
  const args = [...HEADLESS_ARGS, ...QUIET_CHROMIUM_ARGS, `--user-data-dir=${profile}`, ...extraArgs];
  // In a process group of its own. It also exits when the pipe closes, as on Ctrl-C.
  const child = spawn(path, args, { detached: true, stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'pipe'] });
  const [commands, answers] = child.stdio.slice(3) as [Writable, Readable];
  const events = new EventEmitter().setMaxListeners(0);
  const waiting = new Map<number, (reply: DevToolsMessage) => void>();
  let nextId = 0;
  let hasStopped = false;

  const STOPPED = { error: { message: `Chromium (${path}) stopped or could not start.` } };
  const stopped = once(child, 'close')
    .catch(() => undefined)
    .then(() => {
      hasStopped = true;
      for (const answer of waiting.values()) answer(STOPPED);
      events.emit('exit');
      rmSync(profile, { recursive: true, force: true, maxRetries: 5 });
    });
  // A broken pipe means that Chromium has gone, which is reported above.
  for (const pipe of [commands, answers]) pipe.on('error', () => undefined);

  onEachMessage(answers, (message) => {
    if (message.id !== undefined) waiting.get(message.id)?.(message);
    else if (message.sessionId) events.emit(message.sessionId, message.method, message.params);
  });

  async function send<Result>(method: string, params?: object, sessionId?: string): Promise<Result> {
    const id = nextId++;
    const { result, error } = await new Promise<DevToolsMessage>((resolve) => {
      if (hasStopped) return resolve(STOPPED);
      waiting.set(id, resolve);
      commands.write(`${JSON.stringify({ id, method, params, sessionId })}\0`);
    });
    waiting.delete(id);
    if (error) throw new Error(error.message);
    return result as Result;
  }

  await send('Browser.getVersion');
  return {
    send,
    events,
    close() {
      // Its profile is thrown away, so there is nothing to wait for it to save.
      if (child.pid && !hasStopped) process.kill(-child.pid, 'SIGKILL');
      return stopped;
    },
  };
}
