import { mkdir } from '@dr.pogodin/react-native-fs';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { disk, putOnDisk } from '../../../../tests/support/nativeDisk';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { seedAdult } from '../../../../tests/support/users';
import { openStorage } from './openStorage';

const CACHE = 'file:///app%20data/cache';
const DOCUMENTS = 'file:///app%20data/documents';

// Only the native classes are replaced, so expo-file-system's own path handling runs.
jest.mock('expo-file-system', () => jest.requireActual('../../../../node_modules/expo-file-system/src'));
jest.mock(
  '../../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('../../../../tests/support/nativeDisk').nativeFileSystem,
);
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/app data/documents/SQLite' }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));

jest
  .mocked(mkdir)
  .mockImplementation(async (path) => putOnDisk(`file://${encodeURI(path.replace('file://', ''))}`));

function write(uri: string, bytes = 500) {
  putOnDisk(uri, new Uint8Array(bytes));
  return { uri };
}
const files = () => [...disk].filter(([, contents]) => contents.length > 0).map(([uri]) => uri);

beforeEach(() => {
  disk.clear();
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
