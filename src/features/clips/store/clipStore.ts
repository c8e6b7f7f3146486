import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import {
  forgetClips,
  keptClipNames,
  removeResult,
  type ResultScope,
} from '../repositories/drillResultWrites';
import type { ClipFileSystem } from '@/services/clips/fileSystem';
import { HeldClip, type StoreParts } from './heldClip';
import { Ledger } from './ledger';
import { Sweeper, type Cleanup } from './sweeper';

export interface KeptTotal {
  clips: number;
  bytes: number;
}

/**
 * The one owner of every video and still. Nothing deletes a particular file: a caller lets go of it, or a
 * row stops naming it, and a sweep removes all that is left. So a crash and a normal exit end the same way.
 */
export class ClipStore {
  readonly isStuck: Omit<StoreApi<boolean>, 'setState'>;
  private readonly parts: StoreParts;

  constructor(db: Database, files: ClipFileSystem) {
    const ledger = new Ledger();
    this.parts = { db, files, ledger, sweeper: new Sweeper(db, files, ledger) };
    this.isStuck = this.parts.sweeper.isStuck;
  }

  sweep(): Promise<Cleanup> {
    return this.parts.sweeper.sweep();
  }

  holdNewClip(): HeldClip {
    return new HeldClip(this.parts);
  }

  holdKeptClip(name: string): HeldClip {
    return new HeldClip(this.parts, name);
  }

  /** Deletes every clip and still that is only on screen. */
  dropAttempts(): Promise<Cleanup> {
    this.parts.ledger.close(() => true);
    return this.sweep();
  }

  /** Deletes one result's clip, or all of a user's. The results stay. */
  deleteKeptClips(userId: string, resultId?: string): Promise<Cleanup> {
    return this.sweepAfter(() => forgetClips(this.parts.db, { userId, id: resultId }));
  }

  deleteResult(result: Required<ResultScope>): Promise<Cleanup> {
    return this.sweepAfter(() => removeResult(this.parts.db, result));
  }

  /** Null when the file has gone missing. */
  keptSize(name: string): Promise<number | null> {
    return this.parts.files.size({ folder: 'kept', name });
  }

  /** Read from the disk, so a missing file counts for nothing. */
  async keptTotal(userId: string): Promise<KeptTotal> {
    const names = await keptClipNames(this.parts.db, userId);
    const sizes = (await Promise.all(names.map((name) => this.keptSize(name)))).filter(
      (size) => size !== null,
    );
    return { clips: sizes.length, bytes: sizes.reduce((sum, size) => sum + size, 0) };
  }

  freeBytes(): Promise<number | null> {
    return this.parts.files.freeBytes();
  }

  /** A write that reports a failure may still have landed, so the sweep runs either way. */
  private async sweepAfter(write: () => Promise<void>): Promise<Cleanup> {
    const writing = this.parts.sweeper.betweenSweeps(write);
    const [, cleanup] = await Promise.all([writing, this.sweep()]);
    return cleanup;
  }
}
