import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { createUnbackedFolder } from './backups';
import type { ClipFile, ClipFileSystem, Folder } from './fileSystem';

function directoryOf(folder: Folder): Directory {
  if (folder === 'kept') return new Directory(Paths.document, 'clips');
  // expo-camera and expo-video-thumbnails choose these two names.
  return new Directory(Paths.cache, folder === 'camera' ? 'Camera' : 'VideoThumbnails');
}

function fileOf({ folder, name }: ClipFile): File {
  return new File(directoryOf(folder), name);
}

export const deviceFiles: ClipFileSystem = {
  async list(folder) {
    const directory = directoryOf(folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async size(clip) {
    const file = fileOf(clip);
    return file.exists ? file.size : null;
  },

  async uri(clip) {
    return fileOf(clip).uri;
  },

  async receive(footage) {
    if (!('uri' in footage)) throw new Error('A phone camera writes its own file');
    return { folder: 'camera', name: Paths.basename(footage.uri) };
  },

  async extractStill(clip, atSec) {
    const { uri } = await getThumbnailAsync(fileOf(clip).uri, {
      time: Math.round(atSec * 1000),
      quality: 0.8,
    });
    return { folder: 'stills', name: Paths.basename(uri) };
  },

  async moveToKept(clip) {
    await createUnbackedFolder(decodeURI(directoryOf('kept').uri));
    await fileOf(clip).move(fileOf({ folder: 'kept', name: clip.name }));
  },

  async remove(clip) {
    fileOf(clip).delete();
  },

  async freeBytes() {
    return Paths.availableDiskSpace;
  },
};
