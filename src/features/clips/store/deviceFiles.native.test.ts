import { mkdir } from '@dr.pogodin/react-native-fs';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { seedAdult } from '../../../../tests/support/users';
import { openStorage } from './openStorage';

const CACHE = 'file:///app%20data/cache';
const DOCUMENTS = 'file:///app%20data/documents';
/** Sizes by URI. A folder is 0, and its URI ends in a slash. */
const mockDisk = new Map<string, number>();

// Only the native classes are replaced, so expo-file-system's own path handling runs.
jest.mock('expo-file-system', () => jest.requireActual('../../../../node_modules/expo-file-system/src'));
jest.mock('../../../../node_modules/expo-file-system/src/ExpoFileSystem', () => {
  const need = (uri: string) => {
    if (!mockDisk.has(uri)) throw new Error(`${uri} does not exist`);
    return mockDisk.get(uri)!;
  };
  class FileSystemFile {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    validatePath() {}
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri) ?? 0;
    }
    delete() {
      need(this.uri);
      mockDisk.delete(this.uri);
    }
    async move(to: FileSystemFile) {
      need(to.uri.replace(/[^/]+$/, ''));
      mockDisk.set(to.uri, need(this.uri));
      this.delete();
    }
  }
  class FileSystemDirectory extends FileSystemFile {
    constructor(uri: string) {
      super(uri.replace(/\/?$/, '/'));
    }
    listAsRecords() {
      need(this.uri);
      const inside = [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri) && uri !== this.uri);
      return inside.map((uri) => ({ uri, isDirectory: false }));
    }
  }
  return {
    FileSystemFile,
    FileSystemDirectory,
    cacheDirectory: 'file:///app%20data/cache/',
    documentDirectory: 'file:///app%20data/documents/',
    availableDiskSpace: 5e9,
  };
});
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/app data/documents/SQLite' }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  mkdir: jest.fn(async (path: string) => mockDisk.set(`file://${encodeURI(path.replace('file://', ''))}`, 0)),
}));

function write(uri: string, bytes = 500) {
  mockDisk.set(uri.replace(/[^/]+$/, ''), 0).set(uri, bytes);
  return { uri };
}
const files = () => [...mockDisk].filter(([, bytes]) => bytes > 0).map(([uri]) => uri);

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

test('a launch empties the libraries’ caches, and excludes the database, before opening it', async () => {
  [`${CACHE}/Camera/a.mov`, `${CACHE}/VideoThumbnails/b.jpg`, `${DOCUMENTS}/clips/c.mov`].forEach((uri) =>
    write(uri),
  );
  write(`${CACHE}/model.tflite`);
  const { clips } = await openStorage(() => {
    expect(files()).toEqual([`${DOCUMENTS}/clips/c.mov`, `${CACHE}/model.tflite`]);
    expect(mkdir).toHaveBeenCalledWith('/app data/documents/SQLite', { NSURLIsExcludedFromBackupKey: true });
    return openTestDatabase();
  });
  expect(files()).toEqual([`${CACHE}/model.tflite`]);
  expect(clips.isStuck.getState()).toBe(false);
  expect(await clips.freeBytes()).toBe(5e9);
});

test('a kept clip moves to a folder that backups skip, and its still is deleted', async () => {
  const { db, clips } = await openStorage(() => openTestDatabase());
  const user = await seedAdult(db);
  jest
    .mocked(getThumbnailAsync)
    .mockImplementation(async () => write(`${CACHE}/VideoThumbnails/s.jpg`) as never);

  const clip = clips.holdNewClip();
  await clip.record(async () => write(`${CACHE}/Camera/a.mov`));
  expect(await clip.still(1.2345)).toBe(`${CACHE}/VideoThumbnails/s.jpg`);
  expect(getThumbnailAsync).toHaveBeenCalledWith(
    `${CACHE}/Camera/a.mov`,
    expect.objectContaining({ time: 1235 }),
  );

  expect(await clip.save({ ...sampleResult('juggles'), id: 'a', userId: user.id }, true)).toBe(true);
  expect(await clip.release()).toBe('deleted');
  expect(files()).toEqual([`${DOCUMENTS}/clips/a.mov`]);
  expect(mkdir).toHaveBeenLastCalledWith('file:///app data/documents/clips/', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(await clips.keptTotal(user.id)).toEqual({ clips: 1, bytes: 500 });
  expect(await clips.keptSize('gone.mov')).toBeNull();
});

test('the cache folders are the ones that the installed libraries write to', () => {
  const { readFileSync } = jest.requireActual('node:fs');
  const source = (path: string) => readFileSync(`node_modules/${path}`, 'utf8');
  expect(source('expo-camera/ios/Current/CameraVideoRecording.swift')).toContain(
    'generatePathInCache(appContext, in: "Camera"',
  );
  expect(source('expo-camera/android/src/main/java/expo/modules/camera/ExpoCameraView.kt')).toContain(
    '(cacheDirectory, "Camera", ".mp4")',
  );
  expect(source('expo-video-thumbnails/ios/VideoThumbnailsModule.swift')).toContain(
    'cacheDirectory?.appendingPathComponent("VideoThumbnails")',
  );
  expect(
    source(
      'expo-video-thumbnails/android/src/main/java/expo/modules/videothumbnails/VideoThumbnailsModule.kt',
    ),
  ).toContain('(context.cacheDir, "VideoThumbnails"');
});
