import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { CameraPreview } from './CameraPreview';
import { START_DEADLINE_MS } from './useStartDeadline';

// expo-camera's own component runs. Each native view notes the props of every update that it is sent.
const mockViews: { mode: string; mute: boolean }[][] = [];
jest.mock('../../../node_modules/expo-camera/src/ExpoCameraManager', () => ({}));
jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('../../../node_modules/expo-camera/src/CameraView').default,
}));
jest.mock('../../../node_modules/expo-camera/src/ExpoCamera', () => {
  const { useState } = jest.requireActual('react');
  const { jsx } = jest.requireActual('react/jsx-runtime');
  return function NativeCamera(props) {
    const [updates] = useState(() => mockViews[mockViews.push([]) - 1]);
    updates.push({ mode: props.mode, mute: props.mute });
    return jsx('NativeCamera', { ...props, testID: 'camera' });
  };
});

let mockWindow;
jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
  __esModule: true,
  default: () => mockWindow,
}));

const onReady = jest.fn();
const onError = jest.fn();
const preview = () => <CameraPreview ref={null} facing="back" onReady={onReady} onError={onError} />;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const becomeReady = () => act(() => screen.getByTestId('camera').props.onCameraReady());
const appStateListeners = new Set<() => void>();

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener()));
}

function turnSideways() {
  mockWindow = { width: 800, height: 400 };
  screen.rerender(preview());
  wait(20);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener: any) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  setAppState('active');
  mockViews.length = 0;
  mockWindow = { width: 400, height: 800 };
  render(preview());
  wait(20);
});
afterEach(() => jest.useRealTimers());

test('each camera is muted, and on iOS it is so before it is asked for video', () => {
  becomeReady();
  turnSideways();
  becomeReady();
  const first = { mode: Platform.OS === 'ios' ? 'picture' : 'video', mute: true };
  const updates = [first, { mode: 'video', mute: true }];
  expect(mockViews).toEqual([updates, updates]);
  expect(onReady.mock.calls).toEqual([[9 / 16], [16 / 9]]);
});

test('a camera that never becomes ready is an error', () => {
  wait(START_DEADLINE_MS - 100);
  expect(onError).not.toHaveBeenCalled();
  wait(100);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a ready camera has no deadline, but the one that follows a turn has', () => {
  becomeReady();
  wait(2 * START_DEADLINE_MS);
  expect(onError).not.toHaveBeenCalled();
  turnSideways();
  wait(START_DEADLINE_MS);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('time in the background is not held against the camera', () => {
  setAppState('background');
  wait(2 * START_DEADLINE_MS);
  setAppState('active');
  wait(START_DEADLINE_MS - 100);
  expect(onError).not.toHaveBeenCalled();
  wait(100);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a camera that says it is in use is an error at once', () => {
  act(() => screen.getByTestId('camera').props.onMountError({ nativeEvent: { message: 'In use' } }));
  expect(onError).toHaveBeenCalledTimes(1);
});
