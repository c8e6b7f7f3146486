import { pathOf, type ClipFile, type ClipFileSystem, type Folder } from './fileSystem';
import { drawFrame } from './drawFrame.web';

/** Browsers have this in the origin-private file system, but TypeScript's DOM types do not. */
type MovableHandle = FileSystemFileHandle & { move(to: FileSystemDirectoryHandle): Promise<void> };

const blobUrls = new Map<string, string>();
const writesInFlight = new Map<string, Promise<unknown>>();

async function directoryOf(folder: Folder): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  const clips = await root.getDirectoryHandle('clips', { create: true });
  return clips.getDirectoryHandle(folder, { create: true });
}

async function handleOf({ folder, name }: ClipFile, create = false): Promise<FileSystemFileHandle> {
  return (await directoryOf(folder)).getFileHandle(name, { create });
}

async function write(
  folder: Folder,
  extension: string,
  bytes: ReadableStream<Uint8Array>,
): Promise<ClipFile> {
  const file = { folder, name: `${crypto.randomUUID()}.${extension}` };
  const writing = handleOf(file, true).then(async (handle) => bytes.pipeTo(await handle.createWritable()));
  writesInFlight.set(file.name, writing);
  await writing.finally(() => writesInFlight.delete(file.name));
  return file;
}

function revokeUrl(file: ClipFile): void {
  const url = blobUrls.get(pathOf(file));
  if (url) URL.revokeObjectURL(url);
  blobUrls.delete(pathOf(file));
}

export const deviceFiles: ClipFileSystem = {
  async list(folder) {
    const names: string[] = [];
    for await (const name of (await directoryOf(folder)).keys()) names.push(name);
    return names;
  },

  async size(file) {
    try {
      return (await (await handleOf(file)).getFile()).size;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotFoundError') return null;
      throw error;
    }
  },

  async uri(file) {
    const blob = await (await handleOf(file)).getFile();
    const url = blobUrls.get(pathOf(file)) ?? URL.createObjectURL(blob);
    blobUrls.set(pathOf(file), url);
    return url;
  },

  async receive(footage) {
    if ('uri' in footage) throw new Error('A browser camera hands over bytes');
    return write('camera', footage.extension, footage.bytes);
  },

  async extractStill(clip, atSec) {
    const picture = await drawFrame(await deviceFiles.uri(clip), atSec);
    return write('stills', 'jpg', picture.stream());
  },

  async moveToKept(clip) {
    await ((await handleOf(clip)) as MovableHandle).move(await directoryOf('kept'));
    revokeUrl(clip);
  },

  async remove(file) {
    // A file cannot be removed while it is written. Nor can its swap file, whose name starts with the file's.
    const writes = [...writesInFlight].filter(([name]) => file.name.startsWith(name));
    await Promise.allSettled(writes.map(([, writing]) => writing));
    revokeUrl(file);
    await (await directoryOf(file.folder)).removeEntry(file.name);
  },

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota === undefined || usage === undefined ? null : quota - usage;
  },
};
