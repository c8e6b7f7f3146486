import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { analyse } from './analyse';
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

const mockFiles = { read: jest.fn(), readFile: jest.fn(), stat: jest.fn() };
jest.mock('@dr.pogodin/react-native-fs', () => new Proxy({}, { get: (_, name) => mockFiles[name] }));

const mockAssetUri = 'file:///Athlete%20Drills.app/asset';
const mockUnpack = jest.fn(async () => ({ localUri: mockAssetUri }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockUnpack }) } }));

const READY = { status: 'ready', value: 12.1 };
const CLIP = 'file:///cache/my%20clip.mp4';
const onAndroid = Platform.OS === 'android';
const findPage = () => screen.queryByTestId('page', { includeHiddenElements: true });
const say = (message) =>
  act(async () => findPage().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

async function begin() {
  render(<AnalyserHost />);
  const cancel = new AbortController();
  let outcome;
  await act(async () => {
    const job = {
      drill: 'vertical_jump',
      marks: {},
      clipUri: CLIP,
      signal: cancel.signal,
      onProgress: jest.fn(),
    };
    outcome = analyse(job).catch(() => 'cancelled');
  });
  return { outcome, cancel: () => act(async () => cancel.abort()) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  mockFiles.stat.mockResolvedValue({ size: 900 });
  mockFiles.readFile.mockResolvedValue('<html>');
  mockFiles.read.mockResolvedValue('AAEC');
});

test('a WebView lives for one analysis, on this platform’s transport', async () => {
  const { outcome } = await begin();
  expect(findPage().props).toMatchObject({
    incognito: true,
    allowFileAccessFromFileURLs: onAndroid,
    source: onAndroid ? { uri: mockAssetUri } : { html: '<html>', baseUrl: 'https://localhost/' },
  });

  await say({ type: 'loaded' });
  expect(mockPosted.mock.calls[0][0].files.clip).toEqual({ size: 900, url: onAndroid ? CLIP : undefined });

  await say({ type: 'read', id: 4, key: 'clip', start: 100, end: 103 });
  expect(mockFiles.read).toHaveBeenCalledWith('/cache/my clip.mp4', 3, 100, 'base64');
  expect(mockPosted).toHaveBeenLastCalledWith({ type: 'bytes', id: 4, base64: 'AAEC' });

  await say({ type: 'result', result: READY });
  expect(await outcome).toEqual(READY);
  expect(findPage()).toBeNull();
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
  const { clip: _clip, ...models } = mockPosted.mock.calls[0][0].files;
  expect(mockUnpack).toHaveBeenCalledTimes(1 + Object.keys(models).length);
  await cancel();
});

test('a clip that has gone is a failure, not a hang', async () => {
  mockFiles.stat.mockRejectedValue(new Error('ENOENT'));
  expect(await (await begin()).outcome).toMatchObject({ status: 'failed', code: 'analyser_stopped' });
});
