import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { scrubDeletedRows, type Database } from '@/db/database';
import { keptClipNames } from '../repositories/drillResultWrites';
import { SCRATCH_FOLDERS, type ClipFile, type ClipFileSystem } from '@/services/clips/fileSystem';
import type { Ledger } from './ledger';
import { sweepFolder } from './sweepFolder';

/**
 * - `deleted`: the folders were listed, and hold nothing that they should not.
 * - `stuck`: something would not go, or could not be checked.
 * - `deferred`: a file was spared because it may be one being written. The end of that write settles it.
 */
export type Cleanup = 'deleted' | 'stuck' | 'deferred';

/** Makes the folders match the rule: a file stays only if a screen holds it or a saved result names it. */
export class Sweeper {
  /** True from a failed delete until a sweep proves it gone. */
  readonly isStuck = createStore<boolean>(() => false);
  private readonly turns = new Mutex();

  constructor(
    private readonly db: Database,
    private readonly files: ClipFileSystem,
    private readonly ledger: Ledger,
  ) {}

  /** Runs work that no sweep may see half done. */
  betweenSweeps<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(work);
  }

  /** Never rejects. */
  sweep(): Promise<Cleanup> {
    return this.turns.runExclusive(async () => {
      const cleanup = await this.sweepEveryFolder();
      if (cleanup !== 'deferred') this.isStuck.setState(cleanup === 'stuck');
      return cleanup;
    });
  }

  private async sweepEveryFolder(): Promise<Cleanup> {
    let deferred = false;
    const isOnScreen = (file: ClipFile): boolean => {
      const verdict = this.ledger.judge(file);
      deferred ||= verdict === 'maybeInProgress';
      return verdict !== 'stray';
    };
    const gone = [await this.sweepKept(isOnScreen).catch(() => false)];
    for (const folder of SCRATCH_FOLDERS) gone.push(await sweepFolder(this.files, folder, isOnScreen));
    if (gone.includes(false)) return 'stuck';
    return deferred ? 'deferred' : 'deleted';
  }

  /** Rejects, having deleted nothing, when the database cannot say which clips are kept. */
  private async sweepKept(isOnScreen: (file: ClipFile) => boolean): Promise<boolean> {
    const named = new Set(await keptClipNames(this.db));
    this.ledger.close(({ keptName }) => keptName !== undefined && !named.has(keptName));
    const gone = await sweepFolder(this.files, 'kept', (file) => named.has(file.name) || isOnScreen(file));
    await scrubDeletedRows(this.db);
    return gone;
  }
}
