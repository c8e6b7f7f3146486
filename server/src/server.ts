import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { dropExpired } from './accounts';
import { createApp } from './app';
import type { Config } from './config';
import { connect, type Database } from './db/connect';
import { logFailure } from './logFailure';

const SWEEP_INTERVAL_MS = 5 * 60_000;

export interface RunningServer {
  url: string;
  db: Database;
  /** Lets calls that are under way finish. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const { db, close } = await connect(config);
  try {
    await dropExpired(db);
    const app = await createApp(db, config);
    const server = serve({ fetch: app.fetch, hostname: config.host, port: config.port });
    await once(server, 'listening');
    const sweeper = setInterval(() => dropExpired(db).catch(logFailure), SWEEP_INTERVAL_MS);
    const stop = async (): Promise<void> => {
      clearInterval(sweeper);
      await promisify(server.close.bind(server))();
      await close();
    };
    return { url: `http://${config.host}:${(server.address() as AddressInfo).port}`, db, stop };
  } catch (error) {
    await close();
    throw error;
  }
}
