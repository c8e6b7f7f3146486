// Stands in for expo-file-system's native classes, so that its own path handling runs.

/** Contents by URI. A folder's URI ends in a slash. */
export const disk = new Map<string, Uint8Array>();

const folderOf = (uri: string) => uri.replace(/[^/]+\/?$/, '');

export function putOnDisk(uri: string, contents: Uint8Array = new Uint8Array()) {
  if (uri.startsWith('file:') && uri !== 'file:///' && !disk.has(folderOf(uri))) putOnDisk(folderOf(uri));
  disk.set(uri, contents);
}

function need(uri: string) {
  if (!disk.has(uri)) throw new Error(`${uri} does not exist`);
  return disk.get(uri)!;
}

class FileSystemFile {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  validatePath() {}
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  async text() {
    return Buffer.from(need(this.uri)).toString();
  }
  write(contents: string | Uint8Array) {
    need(folderOf(this.uri));
    disk.set(this.uri, Buffer.from(contents));
  }
  delete() {
    need(this.uri);
    disk.delete(this.uri);
  }
  async move(to: FileSystemFile) {
    to.write(need(this.uri));
    this.delete();
  }
}

class FileSystemDirectory extends FileSystemFile {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }
  create({ intermediates = false } = {}) {
    if (!intermediates) need(folderOf(this.uri));
    putOnDisk(this.uri);
  }
  delete() {
    need(this.uri);
    for (const uri of [...disk.keys()]) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
  listAsRecords() {
    need(this.uri);
    const inside = [...disk.keys()].filter((uri) => uri !== this.uri && folderOf(uri) === this.uri);
    return inside.map((uri) => ({ uri, isDirectory: uri.endsWith('/') }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: 'file:///app%20data/cache/',
  documentDirectory: 'file:///app%20data/documents/',
  availableDiskSpace: 5e9,
};
