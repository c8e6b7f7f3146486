import { pathOf, type ClipFile, type ScratchFolder } from '@/services/clips/fileSystem';

/** A screen's claim on files. */
export interface Lease {
  /** For a poster: the kept clip that it is a frame of. It ends when that clip stops being kept. */
  readonly keptName?: string;
  readonly paths: Set<string>;
  /** Libraries name a file only when they have finished it, so until then its folder is all we know. */
  readonly writes: Map<Promise<unknown>, ScratchFolder>;
}

/** Which files are on screen. It lives in memory, so after a crash nothing is. */
export class Ledger {
  private readonly leases = new Set<Lease>();
  /** Files that cannot be the one that a library is still writing. */
  private readonly accountedFor = new Set<string>();

  open(keptName?: string): Lease {
    const lease: Lease = { keptName, paths: new Set(), writes: new Map() };
    this.leases.add(lease);
    return lease;
  }

  isOpen(lease: Lease): boolean {
    return this.leases.has(lease);
  }

  close(matches: (lease: Lease) => boolean): void {
    for (const lease of this.leases) if (matches(lease)) this.leases.delete(lease);
  }

  /** Adding to a closed lease holds nothing, so a file that arrives late is swept. */
  add(lease: Lease, file: ClipFile): void {
    lease.paths.add(pathOf(file));
    this.accountedFor.add(pathOf(file));
  }

  judge(file: ClipFile): 'held' | 'maybeInProgress' | 'stray' {
    const path = pathOf(file);
    const leases = [...this.leases];
    if (leases.some((lease) => lease.paths.has(path))) return 'held';
    const folderIsBusy = leases.some((lease) =>
      [...lease.writes.values()].some((busy) => busy === file.folder),
    );
    if (folderIsBusy && !this.accountedFor.has(path)) return 'maybeInProgress';
    this.accountedFor.add(path);
    return 'stray';
  }
}
