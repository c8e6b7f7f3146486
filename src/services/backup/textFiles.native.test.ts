// expo-sharing, expo-document-picker and expo-file-system run for real, down to their native modules.
import ExpoDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import ExpoSharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';
import { historyFromFile } from '@/features/backup/rules/historyFile';
import { disk, putOnDisk } from '../../../tests/support/nativeDisk';
import { textFiles } from './textFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../../node_modules/expo-file-system/src'));
jest.mock(
  '../../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('../../../tests/support/nativeDisk').nativeFileSystem,
);
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ TemporaryDirectoryPath: '/app data/tmp/' }));

const ON_IOS = Platform.OS === 'ios';
const OTHERS = ['file:///app%20data/cache/Camera/clip.mp4', 'file:///app%20data/tmp/other/file'];
const PICKED = ON_IOS
  ? 'file:///app%20data/tmp/com.example.app-Inbox/renamed'
  : 'content://com.android.providers.downloads.documents/document/7';
/** iOS hands over a copy, and Android the athlete's own file. */
const AFTER_PICKING = ON_IOS ? OTHERS : [...OTHERS, PICKED];

const files = () => [...disk.keys()].filter((uri) => !uri.endsWith('/'));

function choose(contents: Uint8Array) {
  jest.mocked(ExpoDocumentPicker.getDocumentAsync).mockImplementation(async () => {
    putOnDisk(PICKED, contents);
    return { canceled: false, assets: [{ uri: PICKED, name: 'renamed', size: contents.length }] };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
  for (const uri of OTHERS) putOnDisk(uri, Buffer.from('other'));
});

it('shares the text that it was given, and deletes its copy once the receiver has had it', async () => {
  let received;
  jest.mocked(ExpoSharing.shareAsync).mockImplementation(async (uri) => void (received = disk.get(uri)));
  await textFiles.share('history.json', '{}');

  expect(String(received)).toBe('{}');
  expect(ExpoSharing.shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:\/\/\/app%20data\/cache\/Backup\/.*history\.json$/),
    { mimeType: 'application/json', UTI: 'public.json' },
  );
  expect(files()).toHaveLength(OTHERS.length + (ON_IOS ? 0 : 1));
  jest.advanceTimersByTime(2 * 60_000);
  expect(files()).toEqual(OTHERS);
});

it('deletes its copy when the sheet fails', async () => {
  jest.mocked(ExpoSharing.shareAsync).mockRejectedValue(new Error('No activity'));
  await expect(textFiles.share('history.json', '{}')).rejects.toThrow('No activity');
  expect(files()).toEqual(OTHERS);
});

it('reads a chosen file of any type, and leaves no copy whether it is used or refused', async () => {
  const text = jest.requireActual('node:fs').readFileSync('tests/released/backup/version-1.json', 'utf8');
  choose(Buffer.from(`\ufeff${text}`));
  expect((await textFiles.pick(historyFromFile))?.games[1].opponent).toBe('São João “B”');
  expect(ExpoDocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: false, multiple: false }),
  );
  expect(files()).toEqual(AFTER_PICKING);

  choose(new Uint8Array([1, 2, 3]));
  await expect(textFiles.pick(historyFromFile)).rejects.toThrow('not a backup');
  expect(files()).toEqual(AFTER_PICKING);
});

it('gives null when the picker is closed', async () => {
  jest.mocked(ExpoDocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await textFiles.pick(historyFromFile)).toBeNull();
});

it('deletes at launch the copies that a crash left, and nothing else', async () => {
  const never = () => new Promise<never>(() => {});
  jest.mocked(ExpoSharing.shareAsync).mockImplementation(never);
  choose(new Uint8Array([1]));
  void textFiles.share('history.json', '{}');
  void textFiles.pick(never);
  await jest.advanceTimersByTimeAsync(0);
  expect(files()).toHaveLength(OTHERS.length + 2);
  textFiles.deleteLeftovers();
  expect(files()).toEqual(AFTER_PICKING);
});
