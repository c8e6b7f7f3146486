import { loadStyles } from './phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Dimensions, Keyboard, Platform } from 'react-native';
import { App } from '@/app/App';
import { ProblemScreen } from '@/app/ProblemScreen';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { openAnalyser } from '@/services/analyser/analyse';
import { fixedOutcome } from '../standIns/analyse';
import { bornAgo } from '../support/birthDate';

const WAIT = { timeout: 15_000 };
const see = (text: string | RegExp) => screen.findByText(text, {}, WAIT);
const labelled = (label: string | RegExp) => screen.findByLabelText(label, {}, WAIT);
/** A browser shows text that lies straight in a View. A phone reports an error. */
const looseText = () =>
  screen.UNSAFE_root.findAll((node) => node.type === 'View').flatMap((view) =>
    view.children.filter((child) => typeof child === 'string'),
  );
const press = async (element) => {
  const target = await element;
  expect(looseText()).toEqual([]);
  await act(async () => fireEvent.press(target));
};
const tap = (label: string | RegExp) => press(labelled(label));
const tapText = (text: string | RegExp) => press(see(text));

function turnPhone(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

const topScreen = () =>
  screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen' && node.props.onDismissed).at(-1);

/** The native header's back button is not drawn here, so this sends the event that it would. */
async function goBack() {
  await act(async () => topScreen().props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

async function signUp(age: number) {
  render(<App />);
  await tap('Sign in');
  const born = parseISO(bornAgo(age));
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((picker) => picker.onValueChange(null, born));
  await tap(/^Date of birth:/);
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', null, born);
  await tap('Continue');
}

async function chooseDrill(drill: DrillCode) {
  await tapText(new RegExp(`^${DRILLS[drill].sport}$`, 'i'));
  fireEvent(await labelled('Drill'), 'valueChange', drill);
}

async function film() {
  await waitFor(() => expect(screen.getByLabelText('Record')).toBeEnabled(), WAIT);
  await tap('Record');
  await tap('Skip countdown');
  await tap('Stop');
}

let complaints: jest.SpyInstance[];
beforeAll(loadStyles);
beforeEach(async () => {
  await AsyncStorage.clear();
  turnPhone(390, 844);
  complaints = (['error', 'warn', 'log'] as const).map((level) => jest.spyOn(console, level).mockClear());
});
// Toasts and shields run on real timers, which can fire between two steps. Only a test runner minds that.
const isAboutAct = ([message]) => String(message).includes('not wrapped in act(');
afterEach(() =>
  expect(complaints.flatMap((spy) => spy.mock.calls).filter((call) => !isAboutAct(call))).toEqual([]),
);

test('text takes the theme’s font and colour', () => {
  render(<ProblemScreen problem="crashed" onRetry={() => {}} />);
  expect(screen.getByText('Something went wrong')).toHaveStyle({
    fontFamily: 'Archivo_800ExtraBold',
    fontSize: 28,
    color: '#f5f5f2',
  });
});

test('an under-13 is refused, and a parent can read Parent Info', async () => {
  await signUp(12);
  await tap('Close');
  await tap('Parent Info');
  expect(await see(/^What leaves the phone/)).toBeOnTheScreen();
});

test('a minor goes through consent to every tab and log form', async () => {
  await signUp(15);
  fireEvent.changeText(await labelled('Parent or guardian’s name'), 'Test Guardian');
  await tap(/^I consent/);
  await tap('Continue');
  await see('No drills yet — record your first');

  await tap('Log');
  for (const [segment, noun, field] of [
    ['Games', 'game', /^Opponent/],
    ['Sleep', 'sleep', 'Bedtime'],
    ['Body', 'measurement', /^Height/],
  ] as const) {
    await tapText(segment);
    await tap(`Add ${noun}`);
    await see(field);
    await goBack();
  }
  await tapText('Injuries');
  await tap('Add injury');
  fireEvent.changeText(await labelled('Body area'), 'Ankle');
  fireEvent.changeText(await labelled('Pain'), '4');
  await tap('Save');
  await tapText(/^Ankle/);
  await tap('Add rehab session');
  await see('Pain after');
  await goBack();
  await goBack();

  await tap('Health');
  await tap('Connect');
  await screen.findAllByText(/steps/i, {}, WAIT);

  await tap('Settings');
  const closeKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await tapText('Delete all my data');
  expect(closeKeyboard).toHaveBeenCalledTimes(1);
  const cache = screen.UNSAFE_getByType(QueryClientProvider).props.client.getQueryCache();
  expect(cache.getAll()).not.toEqual([]);
  await tap('Delete everything');
  expect(await labelled('Sign in')).toBeOnTheScreen();
  // Only Welcome's own query is left.
  expect(cache.getAll().map(({ queryKey }) => queryKey)).toEqual([['account', 'athletesOnPhone']]);
});

test('a dash is marked, filmed, retaken, saved with its clip, and found in History', async () => {
  await signUp(20);
  await tap('Record a drill');
  for (const drill of DRILL_CODES) {
    await chooseDrill(drill);
    await see('Set up');
  }
  await chooseDrill('dash_10m');
  turnPhone(844, 390);
  await tap('Open camera');
  const picture = await labelled('Marks on the picture');
  expect(topScreen().props.gestureEnabled).toBe(false);
  const viewfinder = screen.UNSAFE_getByProps({ aspect: 16 / 9 }).findAll((node) => node.props.onLayout)[0];
  fireEvent(viewfinder, 'layout', { nativeEvent: { layout: { width: 640, height: 390 } } });
  for (const locationX of [80, 560]) {
    fireEvent(picture, 'responderGrant', { nativeEvent: { locationX, locationY: 270 } });
    fireEvent(picture, 'responderRelease');
  }

  let settle;
  const analyse = jest.fn((_job) => new Promise<any>((resolve) => (settle = resolve)));
  jest.mocked(openAnalyser).mockReturnValue(analyse);
  await film();
  await see('Analyzing');
  await act(async () => settle({ status: 'failed', code: 'no_athlete', reason: 'No athlete found' }));
  await tap('Retake');
  await film();
  await see('Analyzing');
  expect(analyse.mock.lastCall[0].marks).toEqual({
    markers: [
      { x: 0.125, y: 0.75 },
      { x: 0.875, y: 0.75 },
    ],
  });
  await act(async () => settle(fixedOutcome('dash_10m')));
  await tap('Keep clip');
  await tap('Save');

  await see('Verified');
  await tapText('10 m dash');
  await see('Personal best');
  await see('Clip');
  await tapText('Personal best');
  await waitFor(() => expect(screen.getByLabelText('Play clip')).toBeEnabled(), WAIT);
  await tap('Play clip');
  await tap('Delete attempt');
  await tap('Cancel');
  expect(screen.queryByText('Delete this attempt?')).toBeNull();
  await tap('Delete attempt');
  await tap('Delete');
  expect(await see('No attempts')).toBeOnTheScreen();
});
