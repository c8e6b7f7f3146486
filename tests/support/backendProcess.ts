import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface BackendProcess {
  url: string;
  /** Every row that the server holds about anyone. */
  rows(): Promise<string[]>;
  stop(): Promise<unknown>;
}

/** The real backend in a process of its own, on a free port and an empty database. */
export async function startBackend(webOrigin = ''): Promise<BackendProcess> {
  const child = fork('server/tests/asChild.ts', [webOrigin], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const reply = async <Reply>(): Promise<Reply> => {
    const failed = exit.then(() => Promise.reject(new Error('The backend stopped')));
    return (await Promise.race([once(child, 'message'), failed]))[0];
  };
  return {
    url: await reply(),
    rows: () => (child.send('rows'), reply()),
    stop: () => (child.disconnect(), exit),
  };
}
