// Scripted ball movement with known counts, in metres and seconds.
import { bisector } from 'd3-array';
import fc from 'fast-check';
import { lerp } from '@/analysis/maths/geometry';

const GRAVITY = 9.81;
const HOLDING_HEIGHT = 0.95;

/** `x` is from the athlete's middle, and `y` is the underside's height. */
export interface BallPlace {
  x: number;
  y: number;
}

export interface Move {
  fromSec: number;
  toSec: number;
  /** `share` runs from 0 to 1. */
  at(share: number): BallPlace;
  by: 'hands' | 'hand' | 'feet' | 'nobody';
  behind?: boolean;
}

export class BallScript {
  readonly moves: Move[] = [];
  /** Controlled bounces, or touches. */
  readonly eventsSec: number[] = [];
  readonly streaks: number[] = [];
  readonly handTapsSec: number[] = [];
  nowSec = 0;
  private place: BallPlace = { x: 0.2, y: HOLDING_HEIGHT };
  /** How high the next flight goes, when the ball is already on its way. */
  private nextPeak: number | undefined;
  private readonly draws: number[];
  private drawn = 0;

  constructor(seed: number) {
    this.draws = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 5000 });
  }

  between(low: number, high: number): number {
    return lerp(low, high, this.draws[this.drawn++ % this.draws.length] / 1000);
  }

  at(timeSec: number): BallPlace & { move: Move } {
    const move =
      this.moves[bisector((one: Move) => one.toSec).left(this.moves, timeSec)] ?? this.moves.at(-1);
    return { ...move.at(Math.min(1, (timeSec - move.fromSec) / (move.toSec - move.fromSec))), move };
  }

  private go(
    seconds: number,
    x: number,
    heightAt: (share: number) => number,
    by: Move['by'],
    behind = false,
  ) {
    const from = this.place;
    const at = (share: number) => ({ x: lerp(from.x, x, share), y: heightAt(share) });
    this.moves.push({ fromSec: this.nowSec, toSec: this.nowSec + seconds, at, by, behind });
    this.nowSec += seconds;
    this.place = at(1);
    return this;
  }

  /** Free flight, up to a peak and down to a height. */
  private fly(peak: number, to: BallPlace, by: Move['by']) {
    const [upSec, downSec] = [this.place.y, to.y].map((y) =>
      Math.sqrt((2 * Math.max(0, peak - y)) / GRAVITY),
    );
    const seconds = upSec + downSec;
    return this.go(seconds, to.x, (share) => peak - (GRAVITY * (share * seconds - upSec) ** 2) / 2, by);
  }

  /** Carries the ball smoothly to a place. */
  carry(seconds: number, x = this.place.x, y = HOLDING_HEIGHT) {
    const from = this.place.y;
    return this.go(seconds, x, (share) => lerp(from, y, share * share * (3 - 2 * share)), 'hands');
  }

  /** From hand to hand, dipping as low as the knees. */
  passBetweenHands(passes: number) {
    for (let pass = 0; pass < passes; pass++) {
      const dip = this.between(0.05, 0.55);
      const heightAt = (share: number) => HOLDING_HEIGHT - dip * Math.sin(Math.PI * share) ** 2;
      this.go(0.4 + dip, this.place.x > 0 ? -0.35 : 0.35, heightAt, 'hands');
    }
    return this;
  }

  /** From the hands and back to them. With `cross`, the ball changes sides at every bounce. */
  dribble(bounces: number, periodSec: number, peak: number, cross?: 'front' | 'behind') {
    const side = this.place.x > 0 ? 0.42 : -0.42;
    this.carry(0.7, side, peak);
    for (let bounce = 0; bounce < bounces; bounce++) {
      const [from, to] = [this.place, peak * this.between(0.88, 1.12)];
      const [downSec, upSec] = [0.46, 0.54].map((share) => share * periodSec * this.between(0.95, 1.05));
      const behind = cross === 'behind';
      this.go(downSec, cross ? 0 : side, (share) => from.y * (1 - share ** 1.8), 'hand', behind);
      this.eventsSec.push(this.nowSec);
      this.go(upSec, cross ? -from.x : side, (share) => to * (1 - (1 - share) ** 1.8), 'hand', behind);
    }
    return this.carry(0.6);
  }

  /** Lets the ball fall from a peak, bounce until it rests, and lie there. */
  dieOut(restitution: number, peak = this.place.y) {
    const drift = (this.place.x > 0 ? 1 : -1) * this.between(0.01, 0.04);
    for (let height = peak; height > 0.005; height *= restitution ** 2) {
      this.fly(height, { x: this.place.x + drift, y: 0 }, 'nobody');
    }
    return this.go(1, this.place.x, () => 0, 'nobody');
  }

  /** Starts from the hands or with a flick off the ground, and leaves the ball on its last touch. */
  juggle(touches: number) {
    const isResting = this.place.y === 0 && !this.nextPeak;
    let peak = this.nextPeak ?? (isResting ? 0.45 : this.place.y);
    this.nextPeak = undefined;
    if (isResting) this.go(0.6, 0.15, () => 0, 'feet');
    for (let touch = 0; touch < touches; touch++) {
      const kind = touch === 0 ? 0 : this.between(0, 1);
      const y = kind > 0.98 ? 1.75 : kind > 0.85 ? this.between(0.65, 0.8) : this.between(0.09, 0.3);
      if (touch > 0) peak = Math.max(y, this.place.y) + this.between(0.15, 0.6);
      this.fly(peak, { x: y > 1 ? 0 : this.between(-0.22, 0.22), y }, 'feet');
      this.eventsSec.push(this.nowSec);
    }
    this.streaks.push(touches);
    return this;
  }

  /** Touches at one height, each sending the ball this much higher. */
  keepUp(touches: number, y: number, lift: number) {
    for (let touch = 0; touch < touches; touch++) {
      this.fly(Math.max(y, this.place.y) + lift, { x: y > 1 ? 0 : this.between(-0.2, 0.2), y }, 'feet');
      this.eventsSec.push(this.nowSec);
    }
    return this;
  }

  /** Bats the ball up with one hand, at chest height. */
  tapByHand() {
    this.fly(1.6, { x: 0.3, y: 1.2 }, 'feet').handTapsSec.push(this.nowSec);
    return this.kickTo(1.5);
  }

  /** Sends the ball this high before the next `juggle`. */
  kickTo(peak: number) {
    this.nextPeak = peak;
    return this;
  }

  /** Lets the ball hit the ground once before the next `juggle`. */
  bounceOnce() {
    const peak = this.place.y + 0.8;
    return this.fly(peak, { x: 0.2, y: 0 }, 'nobody').kickTo(peak * this.between(0.65, 0.75) ** 2);
  }

  /** Ends a streak: the ball goes up from its last touch and is caught, or left to fall. */
  endStreak(how: 'catch' | 'drop') {
    const peak = Math.max(this.place.y + 0.3, how === 'catch' ? 1.4 : 0);
    if (how === 'drop') return this.dieOut(this.between(0.5, 0.72), peak);
    return this.fly(peak, { x: 0.1, y: HOLDING_HEIGHT + 0.1 }, 'feet').carry(1.2);
  }
}

/** Pound, low at 5 a second, crossover and behind-the-legs dribbling, with holds, passes and drops between. */
export function dribblingScript(seconds: number, seed: number): BallScript {
  const script = new BallScript(seed).carry(1);
  const some = (most: number) => Math.ceil(script.between(most / 3, most));
  const parts = [
    () => script.dribble(some(16), script.between(0.42, 0.6), script.between(0.55, 0.75)),
    () => script.passBetweenHands(some(4)),
    () => script.dribble(some(40), 0.2, script.between(0.16, 0.26)),
    () => script.carry(0.5, 0.45).dieOut(script.between(0.7, 0.8)).carry(1),
    () => script.dribble(some(16), script.between(0.35, 0.5), script.between(0.4, 0.6), 'front'),
    () => script.carry(script.between(1, 3)),
    () => script.dribble(some(12), script.between(0.4, 0.55), script.between(0.45, 0.6), 'behind'),
  ];
  // No part lasts 12 s.
  for (let part = 0; script.nowSec < seconds - 12; part++) parts[part % parts.length]();
  return script.carry(seconds - script.nowSec);
}

/** Streaks of these lengths by foot, thigh and head, each ended by a drop or, every third time, a catch. */
export function jugglingScript(streaks: number[], seed: number): BallScript {
  const script = new BallScript(seed).carry(1);
  streaks.forEach((touches, index) => script.juggle(touches).endStreak(index % 3 === 2 ? 'catch' : 'drop'));
  return script;
}
