import type Sqlite from 'libsql';
import { prepareDatabase, type Database } from '@/db/database';
import { pathOf, type ClipFileSystem } from '@/services/clips/fileSystem';
import type { MemoryFiles } from '../support/memoryFiles';
import { migrationsOnDisk } from '../support/testDatabase';

/**
 * - `crash`: the app dies just before the operation.
 * - `error`: it fails, having done nothing.
 * - `errorAfter`: it is done, but reports a failure.
 * - `partial`: a delete reports success and leaves the file; a move fails halfway through a copy.
 */
export const FAULTS = ['crash', 'error', 'errorAfter', 'partial'] as const;
export type Fault = (typeof FAULTS)[number];

const MIGRATIONS = migrationsOnDisk();
const statements = new Map<string, Sqlite.Statement>();

/**
 * One run of the app's process. Each file operation and SQL statement waits here until the test lets it
 * through, so the test picks their order, and can fail or kill any one. A crash is never answering again.
 */
export class Process {
  readonly waiting: ((fault?: Fault) => void)[] = [];
  /** The recordings whose names the app has been told. */
  readonly received = new Set<string>();
  readonly files: ClipFileSystem;

  constructor(
    disk: MemoryFiles,
    private readonly sqlite: Sqlite.Database,
  ) {
    this.files = {
      list: (folder) => this.io(() => disk.list(folder)),
      size: (file) => this.io(() => disk.size(file)),
      uri: (file) => this.io(() => disk.uri(file)),
      receive: async (footage) => {
        const file = await this.io(() => disk.receive(footage));
        this.received.add(pathOf(file));
        return file;
      },
      extractStill: (clip) => this.io(() => disk.extractStill(clip)),
      freeBytes: () => this.io(() => disk.freeBytes()),
      remove: (file) =>
        this.io(
          () => disk.remove(file),
          async () => undefined,
        ),
      moveToKept: (clip) =>
        this.io(
          () => disk.moveToKept(clip),
          async () => {
            if (await disk.size(clip)) disk.sizes.set(`kept/${clip.name}`, 1);
            throw new Error('The copy failed');
          },
        ),
    };
  }

  openDatabase = (): Promise<Database> =>
    this.io(async () => {
      let opened = false;
      const db = await prepareDatabase((source, params) => {
        const run = async () => this.execute(source, params);
        if (!opened) return run();
        // SQLite does not begin a transaction and then report otherwise, nor fail to roll one back.
        if (source === 'rollback') return this.io(run, run, ['error', 'errorAfter']);
        return this.io(run, undefined, source.startsWith('begin') ? ['errorAfter'] : []);
      }, MIGRATIONS);
      opened = true;
      return db;
    });

  private execute(source: string, params: unknown[]): unknown[][] {
    const statement = statements.get(source) ?? this.sqlite.prepare(source);
    statements.set(source, statement);
    if (statement.reader) return statement.raw().all(params) as unknown[][];
    statement.run(params);
    return [];
  }

  private io<Result>(perform: () => Promise<Result>, partly?: () => Promise<Result>, immune: Fault[] = []) {
    const fail = () => Promise.reject(new Error('Injected I/O error'));
    return new Promise<Result>((resolve) => {
      this.waiting.push((fault) => {
        if (!fault || immune.includes(fault)) resolve(perform());
        else if (fault === 'errorAfter') resolve(perform().then(fail));
        else resolve(fault === 'partial' && partly ? partly() : fail());
      });
    });
  }
}
