import type { Clock } from './recordFlow';

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  everySecond(tick, until) {
    const timer = setInterval(tick, 1000);
    until.addEventListener('abort', () => clearInterval(timer));
  },
};
