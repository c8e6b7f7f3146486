import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { openAnalyser } from './analyse';
import { AnalyserHost } from './AnalyserHost';

const mockPosted = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { jsx } = jest.requireActual('react/jsx-runtime');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted(JSON.parse(text)) }));
      return jsx('WebView', { ...props, testID: 'page' });
    },
  };
});

const mockFiles = { exists: jest.fn(), read: jest.fn(), readFile: jest.fn(), stat: jest.fn() };
jest.mock('@dr.pogodin/react-native-fs', () => new Proxy({}, { get: (_, name) => mockFiles[name] }));

// expo-asset's own code runs, and remembers paths. Like its native module, this unpacks what is not there.
const mockAssetUri = 'file:///Athlete%20Drills.app/asset';
const ASSET_PATH = '/Athlete Drills.app/asset';
const mockTrimmed = new Set<string>();
const mockUnpack = jest.fn(async () => (mockTrimmed.delete(ASSET_PATH), mockAssetUri));
jest.mock('expo-asset', () => jest.requireActual('../../../node_modules/expo-asset/src/Asset'));
jest.mock('../../../node_modules/expo-asset/src/ExpoAsset', () => ({ downloadAsync: () => mockUnpack() }));
jest.mock('../../../node_modules/expo-asset/src/resolveAssetSource', () => () => ({ uri: 'raw_asset' }));
jest.mock('@react-native/assets-registry/registry', () => ({
  getAssetByID: () => ({ name: 'asset', type: 'tflite', hash: 'hash', scales: [1] }),
}));

const UNREADABLE = { status: 'failed', code: 'unreadable', reason: 'Damaged.' };
const READY = { status: 'ready', value: 12.1 };
const CLIP = 'file:///cache/my%20clip.mp4';
const onAndroid = Platform.OS === 'android';
const findPage = () => screen.queryByTestId('page', { includeHiddenElements: true });
const say = (message) =>
  act(async () => findPage().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

const attempts: AbortController[] = [];

async function countDown() {
  render(<AnalyserHost />);
  const attempt = new AbortController();
  attempts.push(attempt);
  let analyser;
  await act(async () => void (analyser = openAnalyser('vertical_jump', attempt.signal)));
  async function analyse(clipUri = CLIP) {
    const cancel = new AbortController();
    const job = { drill: 'vertical_jump', marks: {}, clipUri, signal: cancel.signal, onProgress: jest.fn() };
    let outcome;
    await act(async () => void (outcome = analyser(job).catch(() => 'cancelled')));
    return { outcome, cancel: () => act(async () => cancel.abort()) };
  }
  return { analyse, end: () => act(async () => attempt.abort()) };
}

async function begin() {
  await endAttempts();
  return (await countDown()).analyse();
}

const endAttempts = () => act(async () => attempts.splice(0).forEach((attempt) => attempt.abort()));
afterEach(endAttempts);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  mockTrimmed.clear();
  mockFiles.exists.mockImplementation(async (path) => !mockTrimmed.has(path));
  mockFiles.stat.mockResolvedValue({ size: 900 });
  mockFiles.readFile.mockResolvedValue('<html>');
  mockFiles.read.mockResolvedValue('AAEC');
});

test('a WebView lives from an attempt’s countdown to its end, on this platform’s transport', async () => {
  const attempt = await countDown();
  expect(findPage().props).toMatchObject({
    incognito: true,
    allowFileAccessFromFileURLs: onAndroid,
    source: onAndroid ? { uri: mockAssetUri } : { html: '<html>', baseUrl: 'https://localhost/' },
  });

  await say({ type: 'loaded' });
  expect(mockPosted.mock.calls).toMatchObject([[{ type: 'prepare', kind: 'vertical_jump' }]]);

  const { outcome } = await attempt.analyse();
  expect(mockPosted.mock.lastCall[0].clip).toEqual({ size: 900, url: onAndroid ? CLIP : undefined });

  await say({ type: 'read', id: 4, key: 'clip', start: 100, end: 103 });
  expect(mockFiles.read).toHaveBeenCalledWith('/cache/my clip.mp4', 3, 100, 'base64');
  expect(mockPosted).toHaveBeenLastCalledWith({ type: 'bytes', id: 4, base64: 'AAEC' });

  await say({ type: 'result', result: READY });
  expect(await outcome).toEqual(READY);
  await attempt.end();
  expect(findPage()).toBeNull();
});

test('the same clip is measured again on the same WebView, and another clip never is', async () => {
  const { analyse } = await countDown();
  const first = findPage();
  const isOnFirst = [];
  for (const clipUri of [CLIP, CLIP, 'file:///cache/other.mp4']) {
    const { outcome } = await analyse(clipUri);
    isOnFirst.push(findPage() === first);
    await say({ type: 'result', result: READY });
    expect(await outcome).toEqual(READY);
  }
  expect(isOnFirst).toEqual([true, true, false]);
});

test('an attempt that ends while its models are unpacked mounts nothing', async () => {
  render(<AnalyserHost />);
  const attempt = new AbortController();
  await act(async () => (openAnalyser('juggles', attempt.signal), attempt.abort()));
  expect([mockUnpack.mock.calls.length > 1, findPage()]).toEqual([true, null]);
});

test('a failure to get ready is tried again once there is a clip', async () => {
  mockUnpack.mockRejectedValueOnce(new Error('EIO'));
  const { outcome } = await begin();
  await say({ type: 'result', result: READY });
  expect(await outcome).toEqual(READY);
});

test('the page can go nowhere else', async () => {
  const { cancel } = await begin();
  const { source, onShouldStartLoadWithRequest: mayLoad } = findPage().props;
  const urls = [source.uri ?? source.baseUrl, 'https://example.com/', CLIP];
  expect(urls.map((url) => mayLoad({ url }))).toEqual([true, false, false]);
  await cancel();
});

test('a killed WebView is replaced by a new one', async () => {
  const { outcome } = await begin();
  const first = findPage();
  await act(async () => first.props[onAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate']());
  await waitFor(() => expect(findPage()).not.toBe(first));
  await say({ type: 'result', result: READY });
  expect(await outcome).toEqual(READY);
});

test('cancel unmounts the WebView', async () => {
  const { outcome, cancel } = await begin();
  await cancel();
  expect([await outcome, findPage()]).toEqual(['cancelled', null]);
});

test('the page and each model are unpacked once for an analysis', async () => {
  const { cancel } = await begin();
  await say({ type: 'loaded' });
  const models = mockPosted.mock.calls[0][0].assets;
  expect(mockUnpack).toHaveBeenCalledTimes(1 + Object.keys(models).length);
  await cancel();
});

test('a clip that cannot be read is a failure, not a hang', async () => {
  mockFiles.stat.mockRejectedValue(new Error('EIO'));
  expect(await (await begin()).outcome).toMatchObject({ status: 'failed', code: 'analyser_stopped' });
});

describe('when the phone trims its cache', () => {
  async function trimDuringAnalysis(path) {
    mockTrimmed.add(path);
    await say({ type: 'result', result: UNREADABLE });
  }

  test('between analyses, the page and the models are unpacked again', async () => {
    await (await begin()).cancel();
    mockTrimmed.add(ASSET_PATH);
    const { cancel } = await begin();
    expect(mockTrimmed.size).toBe(0);
    await cancel();
  });

  test('during an analysis, they are unpacked again and it starts over', async () => {
    const { outcome } = await begin();
    await trimDuringAnalysis(ASSET_PATH);
    expect(mockTrimmed.size).toBe(0);
    await say({ type: 'result', result: READY });
    expect(await outcome).toEqual(READY);
  });

  test('again and again, the failure names the space', async () => {
    const { outcome } = await begin();
    for (let round = 0; round < 3; round++) await trimDuringAnalysis(ASSET_PATH);
    expect(await outcome).toMatchObject({ code: 'low_space' });
  });

  test('a clip that goes before or during its analysis is not called damaged', async () => {
    const during = await begin();
    await trimDuringAnalysis('/cache/my clip.mp4');
    const removed = { code: 'clip_removed', reason: expect.stringContaining('low on space') };
    expect([await during.outcome, await (await begin()).outcome]).toMatchObject([removed, removed]);
  });

  test('a failure with every file in place stands', async () => {
    const { outcome } = await begin();
    await trimDuringAnalysis('/cache/another file');
    expect(await outcome).toEqual(UNREADABLE);
  });
});
