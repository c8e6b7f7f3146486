// What a phone would supply, for tests that render the whole app. Import this before the app.
import { execFileSync } from 'node:child_process';
import { Image, Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Compiles the real style sheet as Metro does, so that class names become the styles that a phone gets. */
export function loadStyles(): void {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'src/global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }));
}

jest.mock('expo-sqlite', () => {
  const { connectTo } = jest.requireActual('../support/testDatabase');
  const Sqlite = jest.requireActual('libsql');
  return {
    openDatabaseAsync: async () => {
      const run = connectTo(new Sqlite(':memory:'));
      return {
        prepareAsync: async (source) => ({
          executeForRawResultAsync: async (params) => ({ getAllAsync: () => run(source, params) }),
          finalizeAsync: async () => {},
        }),
      };
    },
  };
});

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: async () => {} }));

jest.mock('@/services/clips/deviceFiles', () => ({
  deviceFiles: new (jest.requireActual('../support/memoryFiles').MemoryFiles)(),
}));

jest.mock('@/services/backup/textFiles', () => ({ textFiles: { deleteLeftovers() {} } }));

jest.mock('@/services/account', () => {
  const profiles = new Map();
  const storage = {
    getItem: (key) => profiles.get(key),
    setItem: (key, value) => profiles.set(key, value),
    removeItem: (key) => profiles.delete(key),
  };
  const { fixedSubjectServer } = jest.requireActual('../standIns/fixedSubject');
  return { accountServer: fixedSubjectServer(() => expect.getState().currentTestName, storage) };
});

jest.mock('@/services/analyser/analyse', () => ({ openAnalyser: jest.fn() }));
jest.mock('@/services/analyser/AnalyserHost', () => ({ AnalyserHost: () => null }));
jest.mock('@/services/camera/beep', () => ({ beep: async () => {} }));

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], speak() {}, stop() {} }));

jest.mock('@/services/health/store', () => ({
  healthStore: {
    isAvailable: async () => true,
    requestAccess: async () => {},
    read: async () => ({ status: 'read', days: { steps: {} } }),
  },
}));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  let finish;
  const recorder = {
    recordAsync: () => new Promise((resolve) => (finish = resolve)),
    stopRecording: () => {
      jest.requireMock('@/services/clips/deviceFiles').deviceFiles.sizes.set('camera/clip.mp4', 2e6);
      finish?.({ uri: 'file:///camera/clip.mp4' });
    },
  };
  return {
    Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView: function CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => recorder);
      useEffect(onCameraReady, [onCameraReady]);
      return null;
    },
  };
});

// jest-expo's image loader takes callbacks, and React Native's own now returns a promise.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize?.(1280, 720));

jest.mock('expo-video', () => jest.requireActual('./videoPlayer'));

// Skia needs a graphics surface. The browser tests draw the charts.
jest.mock('@shopify/react-native-skia', () => ({ useFont: () => null }));
jest.mock('victory-native', () => ({ CartesianChart: () => null }));

// FlashList 2.0.2's own jestSetup names an export that it no longer has. This is its other half.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(100),
  };
});
