import { act, render, screen } from '@testing-library/react-native';
import { LONGEST_REST_MS, StayAwake } from './StayAwake';

let mockLocks = 0;
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  return { useKeepAwake: () => useEffect(() => (mockLocks++, () => void mockLocks--), []) };
});

const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
beforeEach(() => jest.useFakeTimers());

test.each(['framing', 'result', 'failed', 'marking'] as const)(
  'a phone left at %s may sleep after a long rest, and wakes for the next step',
  (step) => {
    render(<StayAwake step="analysing" />);
    wait(3 * LONGEST_REST_MS);
    expect(mockLocks).toBe(1);
    for (let visit = 0; visit < 2; visit++) {
      screen.rerender(<StayAwake step={step} />);
      wait(LONGEST_REST_MS - 1);
      expect(mockLocks).toBe(1);
      wait(1);
      expect(mockLocks).toBe(0);
      screen.rerender(<StayAwake step="recording" />);
      expect(mockLocks).toBe(1);
    }
    screen.unmount();
    expect(mockLocks).toBe(0);
  },
);
