import type { Database } from '@/db/database';
import { saveResult } from '../repositories/drillResultWrites';
import type { NewDrillResult } from '@/db/schema/drillResults';
import type { ClipFile, ClipFileSystem, Footage, ScratchFolder } from '@/services/clips/fileSystem';
import type { Lease, Ledger } from './ledger';
import type { Cleanup, Sweeper } from './sweeper';

export interface StoreParts {
  db: Database;
  files: ClipFileSystem;
  ledger: Ledger;
  sweeper: Sweeper;
}

/** A clip and its still, for as long as a screen shows them. */
export class HeldClip {
  private readonly lease: Lease;
  private clip?: ClipFile;

  constructor(
    private readonly parts: StoreParts,
    keptName?: string,
  ) {
    this.lease = parts.ledger.open(keptName);
    if (keptName) this.clip = { folder: 'kept', name: keptName };
  }

  /** Takes charge of what the camera makes, even if it arrives after `release`. */
  async record(film: () => Promise<Footage>): Promise<void> {
    this.clip = await this.write('camera', async () => this.parts.files.receive(await film()));
  }

  async uri(): Promise<string> {
    return this.parts.files.uri(this.heldFile());
  }

  /** Resolves with the still's URI. */
  async still(atSec: number): Promise<string> {
    const { files } = this.parts;
    const clip = this.heldFile();
    return files.uri(await this.write('stills', () => files.extractStill(clip, atSec)));
  }

  /**
   * The file moves first and the row names it second, so a crash between the two leaves only a stray for
   * the next launch. A clip that cannot be kept does not cost the result. Resolves with whether it was kept.
   */
  save(result: Omit<NewDrillResult, 'clipName'>, keep: boolean): Promise<boolean> {
    return this.parts.sweeper.betweenSweeps(async () => {
      const clipName = keep ? await this.moveToKept().catch(() => null) : null;
      await saveResult(this.parts.db, { ...result, clipName });
      return clipName !== null;
    });
  }

  /** Deletes whatever no saved result names. A write that is still running is waited for, and deleted too. */
  async release(): Promise<Cleanup> {
    const { ledger, sweeper } = this.parts;
    ledger.close((lease) => lease === this.lease);
    const writes = [...this.lease.writes.keys()];
    const cleanup = await sweeper.sweep();
    if (writes.length === 0) return cleanup;
    await Promise.allSettled(writes);
    return sweeper.sweep();
  }

  private heldFile(): ClipFile {
    if (!this.clip) throw new Error('Nothing has been recorded');
    return this.clip;
  }

  private async moveToKept(): Promise<string | null> {
    const { files, ledger } = this.parts;
    const clip = this.heldFile();
    const kept: ClipFile = { folder: 'kept', name: clip.name };
    ledger.add(this.lease, kept);
    if (clip.folder !== 'kept') await files.moveToKept(clip);
    this.clip = kept;
    return (await files.size(kept)) ? kept.name : null;
  }

  private async write(folder: ScratchFolder, produce: () => Promise<ClipFile>): Promise<ClipFile> {
    const { ledger, sweeper } = this.parts;
    if (!ledger.isOpen(this.lease)) throw new Error('The clip has been released');
    const writing = produce().then((file) => {
      ledger.add(this.lease, file);
      return file;
    });
    this.lease.writes.set(writing, folder);
    try {
      return await writing;
    } finally {
      this.lease.writes.delete(writing);
      // Takes a failed write's remains, a late arrival, and whatever was spared meanwhile.
      void sweeper.sweep();
    }
  }
}
