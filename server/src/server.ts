import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { dropExpired } from './accounts';
import { createApp } from './app';
import type { Config } from './config';
import { connect, type Database } from './db/connect';
import { logFailure } from './logFailure';
import { Scrubber } from './scrubber';

const SWEEP_INTERVAL_MS = 5 * 60_000;

export interface RunningServer {
  url: string;
  db: Database;
  /** Lets calls that are under way finish. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const { db, scrub, close } = await connect(config);
  const scrubber = new Scrubber(scrub);
  const sweep = async (): Promise<void> => {
    if (await dropExpired(db)) scrubber.request();
  };
  try {
    await dropExpired(db);
    // The last run may have been killed between a deletion and its scrub.
    await scrub().catch(logFailure);
    const app = await createApp(db, config, () => scrubber.request());
    const server = serve({ fetch: app.fetch, hostname: config.host, port: config.port });
    await once(server, 'listening');
    const sweeper = setInterval(() => sweep().catch(logFailure), SWEEP_INTERVAL_MS);
    const stop = async (): Promise<void> => {
      clearInterval(sweeper);
      await promisify(server.close.bind(server))();
      await scrubber.finish();
      await close();
    };
    return { url: `http://${config.host}:${(server.address() as AddressInfo).port}`, db, stop };
  } catch (error) {
    await close();
    throw error;
  }
}
