import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { PortalHost } from '@rn-primitives/portal';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as ScreenCapture from 'expo-screen-capture';
import { lockAsync } from 'expo-screen-orientation';
import { speak } from 'expo-speech';
import { AppState, Dimensions, Platform, ScrollView } from 'react-native';
import { toast } from 'sonner-native';
import { DatabaseProvider } from '@/db/DatabaseContext';
import { UnitsProvider } from '@/features/settings/hooks/UnitsContext';
import type { DrillCode } from '@/lib/drills';
import { UserContext } from '@/features/account/hooks/AccountContext';
import { ClipsContext } from '@/features/clips/hooks/ClipsContext';
import { ClipStore } from '@/features/clips/store/clipStore';
import { MemoryFiles } from '../../../tests/support/memoryFiles';
import { sampleResult } from '../../../tests/support/sampleResults';
import { openTestDatabase } from '../../../tests/support/testDatabase';
import { seedAdult } from '../../../tests/support/users';
import { Stack } from '../navigation/routes';
import { RecordFlowScreen } from './RecordFlowScreen';

const mockRecorder = { recordAsync: jest.fn(), stopRecording: jest.fn() };
const mockAnalyse = jest.fn();
const mockSound = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-camera', () => {
  const { createElement, useEffect, useEffectEvent, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: function CameraView({ ref, ...props }) {
      const ready = useEffectEvent(props.onCameraReady);
      useImperativeHandle(ref, () => mockRecorder);
      useEffect(() => ready(), []);
      return createElement('CameraView', { ...props, testID: 'camera' });
    },
  };
});
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockSound),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  OrientationLock: { LANDSCAPE: 'either side', LANDSCAPE_RIGHT: 'one side', PORTRAIT_UP: 'portrait' },
}));
jest.mock('expo-video', () => jest.requireActual('../../../tests/native/videoPlayer'));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'en-us-x-iob-local', language: 'en-US' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('@/services/analyser/analyse', () => ({ openAnalyser: () => mockAnalyse }));
jest.mock('@/features/account/hooks/AccountContext', () => {
  const { createContext, use } = jest.requireActual('react');
  const context = createContext(null);
  return { UserContext: context, useUser: () => use(context) };
});

const WAIT = { timeout: 30_000 };
const navigation = createNavigationContainerRef();
const NoTabs = () => null;
let files: MemoryFiles;

async function tap(label: string) {
  const target = await screen.findByLabelText(label, {}, WAIT);
  await waitFor(() => expect(target).toBeEnabled(), WAIT);
  await act(async () => fireEvent.press(target));
}

function setAppState(status: string) {
  AppState.currentState = status as never;
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status as never)),
  );
}

async function open(drill: DrillCode) {
  const db = await openTestDatabase();
  const routes = [{ name: 'Tabs' }, { name: 'RecordFlow', params: { drill } }];
  const user = await seedAdult(db);
  render(
    <UserContext value={user}>
      <DatabaseProvider db={db}>
        <UnitsProvider user={user}>
          <ClipsContext value={new ClipStore(db, files)}>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={NoTabs} />
                <Stack.Screen name="RecordFlow" component={RecordFlowScreen} />
              </Stack.Navigator>
            </NavigationContainer>
            <PortalHost />
          </ClipsContext>
        </UnitsProvider>
      </DatabaseProvider>
    </UserContext>,
  );
}

/** Resolves with a function that makes the camera hand over its file. */
async function startRecording() {
  let finish: (video: { uri: string }) => void;
  mockRecorder.recordAsync.mockImplementation(() => new Promise((resolve) => (finish = resolve)));
  await tap('Record');
  await tap('Skip countdown');
  files.sizes.set('camera/a.mp4', 1);
  return () =>
    act(async () => {
      files.sizes.set('camera/a.mp4', 500);
      finish({ uri: 'file:///camera/a.mp4' });
    });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  mockAnalyse.mockImplementation(() => new Promise(() => {}));
  files = new MemoryFiles();
  AppState.currentState = 'active';
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
});

test('films silent, unstabilised 16:9 within the limit, mirrored only for the front camera', async () => {
  await open('vertical_jump');
  // iOS mounts the camera muted, and only then turns it to video.
  await waitFor(() => expect(screen.getByTestId('camera').props.mode).toBe('video'), WAIT);
  expect(screen.getByTestId('camera').props).toMatchObject({
    mode: 'video',
    mute: true,
    mirror: false,
    responsiveOrientationWhenOrientationLocked: true,
    ratio: '16:9',
    videoQuality: '720p',
    videoStabilizationMode: 'off',
  });
  await tap('Switch camera');
  expect((await screen.findByTestId('camera', {}, WAIT)).props).toMatchObject({
    facing: 'front',
    mirror: true,
  });

  await startRecording();
  expect(mockRecorder.recordAsync).toHaveBeenCalledWith({ maxDuration: 15, maxFileSize: 2e9, codec: 'avc1' });
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(createAudioPlayer).toHaveBeenCalledTimes(2);
  expect(mockSound.play).toHaveBeenCalled();
});

test('a run starts the camera only after the screen is locked sideways, and restores it', async () => {
  let locked = () => {};
  jest.mocked(lockAsync).mockReturnValueOnce(new Promise((resolve) => (locked = resolve)));
  await open('dash_10m');
  const sideways = Platform.OS === 'ios' ? 'either side' : 'one side';
  await waitFor(() => expect(lockAsync).toHaveBeenCalledWith(sideways), WAIT);
  expect(screen.queryByTestId('camera')).toBeNull();
  await act(async () => locked());
  expect(await screen.findByText('Turn the phone sideways for this drill.', {}, WAIT)).toBeTruthy();
  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
  // The old camera goes a frame before the new one comes.
  expect(screen.queryByTestId('camera')).toBeNull();
  await screen.findByTestId('camera', {}, WAIT);
  await waitFor(() => expect(screen.queryByText('Turn the phone sideways for this drill.')).toBeNull(), WAIT);
  await tap('Close camera');
  expect(lockAsync).toHaveBeenLastCalledWith('portrait');
});

test('the app switcher sees no picture, and the background ends a jump', async () => {
  const ios = Platform.OS === 'ios';
  await open('vertical_jump');
  const deliver = await startRecording();
  expect(
    ios ? ScreenCapture.enableAppSwitcherProtectionAsync : ScreenCapture.preventScreenCaptureAsync,
  ).toHaveBeenCalled();

  setAppState('inactive');
  expect(screen.getByTestId('picture-cover')).toBeTruthy();
  expect(mockRecorder.stopRecording).not.toHaveBeenCalled();
  setAppState('background');
  expect(mockRecorder.stopRecording).toHaveBeenCalled();
  await deliver();
  await waitFor(() => expect(files.paths()).toEqual([]), WAIT);
  expect(screen.getByText('That attempt ended because the app left the screen.')).toBeTruthy();

  await tap('Close camera');
  expect(
    ios ? ScreenCapture.disableAppSwitcherProtectionAsync : ScreenCapture.allowScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test('the back button or gesture asks before it deletes an unsaved attempt', async () => {
  await open('juggles');
  const deliver = await startRecording();
  await tap('Stop');
  await deliver();
  act(() => navigation.goBack());
  expect(files.paths()).toEqual(['camera/a.mp4']);
  await tap('Discard and leave');
  await waitFor(() => expect(files.paths()).toEqual([]), WAIT);
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});

test('"Clip deleted" is no toast over the camera, and never shows during the next attempt', async () => {
  const [show, hide] = [jest.spyOn(toast, 'info'), jest.spyOn(toast, 'dismiss')];
  const abandon = async () => {
    const deliver = await startRecording();
    setAppState('background');
    setAppState('active');
    return deliver;
  };
  await open('vertical_jump');
  const deliverInTime = await abandon();
  expect(hide).toHaveBeenCalled();
  await deliverInTime();
  await screen.findByText('Clip deleted', {}, WAIT);

  const deliverLate = await abandon();
  expect(screen.queryByText('Clip deleted')).toBeNull();
  await tap('Record');
  await deliverLate();
  await waitFor(() => expect(files.paths()).toEqual([]), WAIT);
  expect(screen.queryByText('Clip deleted')).toBeNull();
  expect(show).not.toHaveBeenCalled();
});

test('unmounting, as sign-out does, deletes a recording that arrives afterwards', async () => {
  await open('juggles');
  const deliver = await startRecording();
  screen.unmount();
  await waitFor(() => expect(files.paths()).toEqual([]), WAIT);
  await deliver();
  await waitFor(() => expect(files.paths()).toEqual([]), WAIT);
});

test('a refused camera links to Settings, and opens on return once it is allowed', async () => {
  const refused = { granted: false, status: 'denied' } as never;
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(refused);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(refused);
  await open('juggles');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  setAppState('background');
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  setAppState('active');
  expect(await screen.findByTestId('camera', {}, WAIT)).toBeTruthy();
});

test('sideways under large text, Save scrolls with the number, which it would otherwise hide', async () => {
  mockAnalyse.mockResolvedValue({ status: 'ready', ...sampleResult('juggles') });
  await open('juggles');
  const deliver = await startRecording();
  await tap('Stop');
  await deliver();
  await screen.findByLabelText('Save', {}, WAIT);
  const scrolls = (fontScale: number) => {
    act(() => Dimensions.set({ window: { width: 667, height: 375, scale: 2, fontScale } }));
    return screen.UNSAFE_getAllByType(ScrollView).some((view) => within(view).queryByLabelText('Save'));
  };
  expect([scrolls(1), scrolls(2)]).toEqual([false, true]);
});

test('an interrupted session is measured, spoken and replayed in private, then goes again with no turn', async () => {
  mockAnalyse.mockResolvedValue({ status: 'ready', ...sampleResult('juggles') });
  await open('juggles');
  const deliver = await startRecording();
  setAppState('background');
  await deliver();
  await screen.findByText(/^The recording stopped early, .* because the app left the screen/, {}, WAIT);
  expect(screen.getByTestId('picture-cover')).toBeTruthy();
  setAppState('active');
  await waitFor(() => expect(speak).toHaveBeenCalledTimes(1), WAIT);
  expect(jest.mocked(speak).mock.lastCall[0]).toBe(
    '23 touches. Your first best. The recording stopped early.',
  );

  const view = screen.UNSAFE_getByType('VideoView' as never).props;
  expect(view).toMatchObject({
    player: {
      source: { uri: 'file:///camera/a.mp4', useCaching: false },
      allowsExternalPlayback: false,
      keepScreenOnWhilePlaying: false,
    },
    allowsVideoFrameAnalysis: false,
    allowsPictureInPicture: false,
    fullscreenOptions: { enable: false },
  });
  const keyProps = () => screen.getByLabelText('Show Streak 1, Ends at 8').props;
  await waitFor(() => expect(view.player.play).toHaveBeenCalled(), WAIT);
  const beforePlaying = keyProps();
  view.player.currentTime = 3;
  await screen.findByText('0:03.00', {}, WAIT);
  // A long session has hundreds of moments, which playing must not draw again.
  expect(keyProps()).toBe(beforePlaying);
  await tap('Show Streak 1, Ends at 8');
  expect(view.player.play).toHaveBeenCalledTimes(1);
  expect(view.player.pause).toHaveBeenCalled();
  expect(view.player.currentTime).toBeCloseTo(8.2 + 1 / 60);

  await tap('Save and go again');
  await screen.findByLabelText('Cancel countdown', {}, WAIT);
  await screen.findByText('Result saved. Clip deleted', {}, WAIT);
  expect(files.paths()).toEqual([]);
  expect(lockAsync).toHaveBeenCalledTimes(1);
});

test('a camera that refuses to record, as an interrupted iPhone’s does, says so aloud', async () => {
  mockRecorder.recordAsync.mockRejectedValue(new Error('Video recording failed'));
  await open('juggles');
  await tap('Record');
  await tap('Skip countdown');
  await screen.findByText('The camera stopped', {}, WAIT);
  expect(jest.mocked(speak).mock.lastCall[0]).toBe('The camera stopped. Nothing was measured.');
});
