import {
  pathOf,
  type ClipFile,
  type ClipFileSystem,
  type Folder,
  type Footage,
} from '@/services/clips/fileSystem';

/** The clip store's file system, in memory. A file is only its size. */
export class MemoryFiles implements ClipFileSystem {
  /** By path, such as `kept/a.mp4`. */
  readonly sizes = new Map<string, number>();
  free: number | null = 10e9;
  private stills = 0;

  paths = () => [...this.sizes.keys()].sort();

  async list(folder: Folder) {
    return this.paths().flatMap((path) =>
      path.startsWith(`${folder}/`) ? path.slice(folder.length + 1) : [],
    );
  }

  async size(file: ClipFile) {
    return this.sizes.get(pathOf(file)) ?? null;
  }

  async uri(file: ClipFile) {
    return `file:///${pathOf(file)}`;
  }

  async receive(footage: Footage): Promise<ClipFile> {
    return { folder: 'camera', name: (footage as { uri: string }).uri.split('/').pop()! };
  }

  /** The still's name starts with its clip's. */
  async extractStill(clip: ClipFile): Promise<ClipFile> {
    this.sizeOrThrow(clip);
    const still: ClipFile = { folder: 'stills', name: `${clip.name}.${++this.stills}.jpg` };
    this.sizes.set(pathOf(still), 10);
    return still;
  }

  async moveToKept(clip: ClipFile) {
    this.sizes.set(`kept/${clip.name}`, this.sizeOrThrow(clip));
    this.sizes.delete(pathOf(clip));
  }

  async remove(file: ClipFile) {
    this.sizeOrThrow(file);
    this.sizes.delete(pathOf(file));
  }

  async freeBytes() {
    return this.free;
  }

  private sizeOrThrow(file: ClipFile) {
    const size = this.sizes.get(pathOf(file));
    if (size === undefined) throw new Error(`No such file: ${pathOf(file)}`);
    return size;
  }
}
