import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { AttemptPage } from './attemptPage';
import { ANALYSER_STOPPED, supervise, WATCHDOG_MS } from './supervise';

const TASK = { drill: 'juggles', marks: {} } as const;
const READY = { status: 'ready', value: 3 };
const UNREADABLE = { status: 'failed', code: 'unreadable', reason: 'Damaged.' };

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => vi.useRealTimers());

/** An attempt whose page has opened, and which has no clip yet. */
function prepare(readBase64 = async () => 'AAEC') {
  const pages = [];
  const listeners = new Set<() => void>();
  const cancel = new AbortController();
  const state = { active: true, ended: undefined, progress: [] };
  const attempt = new AbortController();
  const host: any = {
    assets: { runtime: { file: { size: 5 }, readBase64 } },
    open(say) {
      const page = { say, sent: [], closed: false };
      pages.push(page);
      return { send: (message) => page.sent.push(message), close: () => (page.closed = true) };
    },
  };
  const foreground = {
    isActive: () => state.active,
    onChange: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
  };
  const page = new AttemptPage(host, TASK.drill, attempt.signal);
  function analyse() {
    state.ended = undefined;
    supervise(page, TASK, {
      clip: { file: { size: 3 }, readBase64 },
      signal: cancel.signal,
      foreground,
      onProgress: (f) => state.progress.push(f),
    }).then(
      (result) => (state.ended = result),
      () => (state.ended = 'cancelled'),
    );
  }
  const wait = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
  const settled = (act) => async (value?) => (await wait(), act(value), await wait());
  return {
    pages,
    listeners,
    state,
    wait,
    analyse,
    endAttempt: settled(() => attempt.abort()),
    say: settled((message) => pages.at(-1).say(message)),
    cancel: settled(() => cancel.abort()),
    setActive: settled((active) => ((state.active = active), [...listeners].forEach((tell) => tell()))),
  };
}

function start(readBase64?) {
  const run = prepare(readBase64);
  run.analyse();
  return run;
}

it('starts the page, serves its reads, relays progress and closes it with the attempt', async () => {
  const run = start();
  await run.say({ type: 'loaded' });
  await run.say({ type: 'read', id: 7, key: 'clip', start: 0, end: 3 });
  await run.say({ type: 'progress', fraction: 0.4 });
  await run.say({ type: 'result', result: READY });
  await run.endAttempt();
  expect(run.pages).toMatchObject([
    {
      closed: true,
      sent: [
        { type: 'prepare', kind: 'juggles', assets: { runtime: { size: 5 } } },
        { type: 'start', task: TASK, clip: { size: 3 } },
        { type: 'bytes', id: 7, base64: 'AAEC' },
      ],
    },
  ]);
  expect(run.state).toMatchObject({ ended: READY, progress: [0, 0.4] });
});

it('keeps one page through a long recording and two analyses, and serves the clip only during them', async () => {
  const run = prepare();
  const read = (id, key) => run.say({ type: 'read', id, key, start: 0, end: 3 });
  await run.say({ type: 'loaded' });
  await read(0, 'runtime');
  for (const id of [1, 2]) {
    await read(id, 'clip');
    await run.wait(10 * WATCHDOG_MS);
    run.analyse();
    await run.say({ type: 'result', result: READY });
    expect(run.state.ended).toBe(READY);
  }
  expect(run.pages.map(({ sent }) => sent.map(({ type }) => type))).toEqual([
    ['prepare', 'bytes', 'start', 'start'],
  ]);
});

it('does not count a page that died while it waited', async () => {
  const run = prepare();
  await run.say({ type: 'crashed' });
  run.analyse();
  await run.say({ type: 'crashed' });
  await run.say({ type: 'crashed' });
  await run.say({ type: 'result', result: READY });
  expect([run.pages.length, run.state.ended]).toEqual([4, READY]);
});

it('the attempt’s end cancels its analysis, and opens no other page', async () => {
  const run = start();
  await run.endAttempt();
  expect([run.pages.map((page) => page.closed), run.state.ended]).toEqual([[true], 'cancelled']);
});

it('starts again after a killed page, and gives up on the third', async () => {
  const run = start();
  await run.say({ type: 'crashed' });
  await run.say({ type: 'crashed' });
  expect(run.state.ended).toBeUndefined();
  await run.say({ type: 'crashed' });
  expect(run.state.ended).toBe(ANALYSER_STOPPED);
});

it('replaces a silent page, but not a slow one', async () => {
  const run = start();
  await run.wait(WATCHDOG_MS - 1);
  await run.say({ type: 'progress', fraction: 0.1 });
  await run.wait(WATCHDOG_MS - 1);
  expect(run.pages).toHaveLength(1);
  await run.wait(2);
  expect(run.pages.map((page) => page.closed)).toEqual([true, false]);
});

it('replaces a page whose read failed', async () => {
  const run = start(() => Promise.reject(new Error('I/O')));
  await run.say({ type: 'read', id: 0, key: 'clip', start: 0, end: 3 });
  expect(run.pages).toHaveLength(2);
});

it('lets a backgrounded page resume', async () => {
  const run = start();
  await run.setActive(false);
  await run.wait(10 * WATCHDOG_MS);
  await run.setActive(true);
  await run.say({ type: 'result', result: READY });
  expect([run.pages.length, run.state.ended]).toEqual([1, READY]);
});

it('restarts on return, however often the background takes the decoder or the page', async () => {
  const run = start();
  for (let round = 0; round < 6; round++) {
    await run.setActive(false);
    await run.say(round % 2 ? { type: 'crashed' } : { type: 'result', result: UNREADABLE });
    expect(run.pages).toHaveLength(round + 1);
    await run.setActive(true);
  }
  await run.say({ type: 'result', result: UNREADABLE });
  expect([run.pages.length, run.state.ended]).toEqual([7, UNREADABLE]);
});

it('never has two pages open, and leaves nothing behind once it ends', async () => {
  const step = fc.constantFrom(
    (run) => run.say({ type: 'progress', fraction: 0.5 }),
    (run) => run.say({ type: 'crashed' }),
    (run) => run.say({ type: 'result', result: UNREADABLE }),
    (run) => run.setActive(false),
    (run) => run.setActive(true),
    (run) => run.wait(WATCHDOG_MS),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const run = start();
      for (const take of steps) {
        await take(run);
        expect(run.pages.filter((page) => !page.closed).length).toBeLessThanOrEqual(1);
      }
      const endedBefore = run.state.ended;
      await run.cancel();
      expect(run.state.ended).toBe(endedBefore ?? 'cancelled');
      await run.endAttempt();
      expect([run.pages.every((page) => page.closed), run.listeners.size, vi.getTimerCount()]).toEqual([
        true,
        0,
        0,
      ]);
    }),
    { seed: 1 },
  );
});
