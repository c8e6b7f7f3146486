import AsyncStorage from '@react-native-async-storage/async-storage';
import Sqlite from 'libsql';
import { prepareDatabase } from '@/db/database';
import { bodyQueries } from '@/features/logs/repositories/bodyMeasurements';
import { saveResult } from '@/features/clips/repositories/drillResultWrites';
import { gameQueries } from '@/features/logs/repositories/gameLogs';
import { recordHealthLink } from '@/features/health/repositories/healthLinks';
import { injuryQueries } from '@/features/logs/repositories/injuries';
import { rehabQueries } from '@/features/logs/repositories/rehabSessions';
import { sleepQueries } from '@/features/logs/repositories/sleepLogs';
import { AccountFlow } from '@/features/account/flow/AccountFlow';
import type { AccountNews, AccountState } from '@/features/account/flow/types';
import { ClipStore } from '@/features/clips/store/clipStore';
import { userKey } from '@/lib/userKey';
import { fixedSubjectServer } from '../standIns/fixedSubject';
import { body, game, injury, rehab, sleep } from './logEntries';
import { MemoryFiles } from './memoryFiles';
import { sampleResult } from './sampleResults';
import { connectTo, migrationsOnDisk } from './testDatabase';

function storageIn(map: Map<string, string>) {
  return {
    getItem: (key: string) => map.get(key) ?? null,
    setItem: (key: string, value: string) => void map.set(key, value),
    removeItem: (key: string) => void map.delete(key),
    getAllKeys: () => [...map.keys()],
  };
}

/** A phone's stores and a server, which outlive the app that `launch` starts. Mock async-storage as `{}`. */
export class AccountPhone {
  readonly sqlite = new Sqlite(':memory:');
  readonly files = new MemoryFiles();
  readonly settings = new Map<string, string>();
  readonly serverRecords = new Map<string, string>();
  readonly server = fixedSubjectServer(() => this.subject, storageIn(this.serverRecords));
  readonly news: AccountNews[] = [];
  subject = 'first';
  token: string | null = null;
  state: AccountState = { step: 'starting' };
  flow!: AccountFlow;
  clips!: ClipStore;
  db!: Awaited<ReturnType<typeof prepareDatabase>>;
  private onBoundary = (): Promise<void> | void => undefined;

  async launch() {
    this.onBoundary = () => undefined;
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
    Object.assign(AsyncStorage, this.mortal(storageIn(this.settings)));
    this.db = await prepareDatabase(this.mortal({ run: connectTo(this.sqlite) }).run, migrationsOnDisk());
    this.clips = new ClipStore(this.db, this.files);
    await this.clips.sweep();
    const tokens = this.mortal({
      read: async () => this.token,
      write: async (token: string) => void (this.token = token),
      clear: async () => void (this.token = null),
    });
    const onChange = (state: AccountState) => (this.state = state);
    this.flow = new AccountFlow({
      db: this.db,
      server: this.mortal(this.server),
      tokens,
      clips: this.clips,
      onChange,
      onNews: (news) => this.news.push(news),
    });
    await this.flow.resume();
    return this;
  }

  /** Stops the app for good at its nth step into or out of a store or the server. False if it finished first. */
  killDuring(work: () => Promise<unknown>, nth: number): Promise<boolean> {
    return new Promise((resolve, reject) => {
      this.onBoundary = () => (nth-- > 0 ? undefined : new Promise(() => resolve(true)));
      work().then(() => resolve(false), reject);
    });
  }

  /** One record of every kind, a kept clip and a setting, for the athlete who is signed in. */
  async fill() {
    const { db } = this;
    const userId = (this.state as { user: { id: string } }).user.id;
    this.files.sizes.set(`kept/${userId}.mp4`, 1000);
    await saveResult(db, { ...sampleResult('juggles'), id: userId, userId, clipName: `${userId}.mp4` });
    await gameQueries.save(db, userId, game());
    await sleepQueries.save(db, userId, sleep());
    await bodyQueries.save(db, userId, body());
    await injuryQueries.save(db, userId, injury());
    const [{ id }] = await injuryQueries.list(db, userId, 1);
    await rehabQueries(id).save(db, userId, rehab());
    await recordHealthLink(db, userId);
    this.settings.set(userKey(userId, 'units'), 'metric');
  }

  /** Everything that the phone holds. */
  contents() {
    const tables = this.sqlite
      .prepare(
        `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB '_*' AND name NOT GLOB 'sqlite_*'`,
      )
      .pluck()
      .all();
    const rows = tables.map((table) => [table, this.sqlite.prepare(`SELECT * FROM ${table}`).all()]);
    return {
      tables: Object.fromEntries(rows),
      files: this.files.paths(),
      settings: Object.fromEntries(this.settings),
      token: this.token,
    };
  }

  private mortal<Part extends object>(part: Part): Part {
    const wrap =
      (name: string) =>
      async (...args: unknown[]) => {
        await this.onBoundary();
        const result = await part[name](...args);
        await this.onBoundary();
        return result;
      };
    return Object.fromEntries(Object.keys(part).map((name) => [name, wrap(name)])) as Part;
  }
}
