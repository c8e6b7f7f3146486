import { requireNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { announceAloud, findOfflineVoice } from './voice';

// expo-speech's own code runs, down to its native module.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const speech = Object.assign(new core.EventEmitter(), {
    speak: jest.fn(),
    stop: jest.fn(),
    getVoices: jest.fn(),
  });
  return {
    ...core,
    requireNativeModule: (name) => (name === 'ExpoSpeech' ? speech : core.requireNativeModule(name)),
  };
});
jest.mock('@/assets/beep-result.wav', () => 'rising');
jest.mock('@/assets/beep-refusal.wav', () => 'falling');
const mockPlayed: string[] = [];
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn((sound) => ({ seekTo: async () => {}, play: () => mockPlayed.push(sound) })),
  setAudioModeAsync: async () => {},
}));

const native = requireNativeModule('ExpoSpeech');
const RESULT = { words: '2.15 seconds.', sound: 'result' } as const;
const voices = (...names: string[]) =>
  names.map((identifier) => ({
    identifier,
    language: identifier.slice(0, 5).replace(/-\w+/, (country) => country.toUpperCase()),
  }));
const settle = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  mockPlayed.length = 0;
});

test('the words go to an English voice that needs no network', async () => {
  native.getVoices.mockResolvedValue(
    voices(
      'en-us-x-iob-network',
      'en-US-language',
      'de-de-x-deb-local',
      'en-gb-x-rjs-local',
      'en-us-x-iob-local',
    ),
  );
  const hush = announceAloud(RESULT, await findOfflineVoice());
  const voice = Platform.OS === 'ios' ? { language: 'en-US' } : { voice: 'en-us-x-iob-local' };
  expect(native.speak.mock.calls).toEqual([
    [expect.any(String), '2.15 seconds.', { ...voice, onError: expect.anything() }],
  ]);
  hush();
  expect(native.stop).toHaveBeenCalledTimes(1);
  await settle();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a voice that might use the network is never chosen, nor is one from an engine that fails', async () => {
    native.getVoices.mockResolvedValue(voices('en-us-x-iob-network', 'en-US-language', 'en-US-SMTf00'));
    expect(await findOfflineVoice()).toBeUndefined();
    native.getVoices.mockRejectedValue(new Error('Unable to get voices'));
    expect(await findOfflineVoice()).toBeUndefined();
  });
}

test('with no voice, a result and a refusal have different sounds', async () => {
  announceAloud(RESULT);
  announceAloud({ words: 'Not measured.', sound: 'refusal' });
  await settle();
  expect(mockPlayed).toEqual(['rising', 'falling']);
  expect(native.speak).not.toHaveBeenCalled();
});

test('a voice that fails gives way to the sound, unless it was told to stop', async () => {
  const fail = () => native.emit('Exponent.speakingError', { id: native.speak.mock.lastCall[0] });
  announceAloud(RESULT, { language: 'en-US' });
  fail();
  announceAloud(RESULT, { language: 'en-US' })();
  fail();
  await settle();
  expect(mockPlayed).toEqual(['rising']);
});
