import type { Picture } from '../../../frames/types';
import { distance } from '../../../maths/geometry';
import { nearestInTime } from '../../../maths/series';
import type { Stance } from '../../../vision/athlete/track';
import type { PictureLog } from '../../../vision/watch/pictureLog';
import type { BallFix } from '../trace';
import { type Glimpse, Glimpses } from './glimpses';
import { EXAMPLES, Lessons, type SeenBall, type Spot } from './lessons';
import { ballPath, MOVE_SEC, movingOn, plainBall } from './path';

/** The path is settled this often. */
const STRETCH_SEC = 4;
/** The first lesson waits this long for enough sightings, and is then applied to all of it. */
export const HISTORY_SEC = 8;
/** The ball's looks are learned again this often, as the light and its place change. */
const LESSON_SEC = 15;
/** A stretch in which the ball is found, or moving, for less than this share is searched again with what it has taught. */
const SHARE = { found: 0.75, moving: 0.25 };

const fixOf = ({ timeSec, x, y, width, odds }: Spot): BallFix => ({ timeSec, x, y, width, odds });

/** Learns the ball from the first seconds that show it, catches up with them, and follows it through every frame. */
export class BallTracker {
  readonly fixes: BallFix[] = [];
  /** Of any other ball that is in play at the same time. */
  readonly otherFixes: BallFix[] = [];
  /** The ball in the latest frame, where that is plain without waiting for the path. */
  latest: BallFix | undefined;
  /** Whether the ball was in play in the last stretch. A path that only rests may be on the wrong thing. */
  isFollowing = false;
  private readonly glimpses = new Glimpses(HISTORY_SEC + 1);
  private readonly lessons = new Lessons();
  private learnedSec: number | undefined;
  private settledSec: number | undefined;
  private stretch: { timeSec: number; glimpse: Glimpse; spots: Spot[] }[] = [];

  constructor(private readonly log: PictureLog) {}

  get knowsBall(): boolean {
    return this.learnedSec !== undefined;
  }

  /** `seen` is what the detector took for balls in this frame, or in one of the last. */
  add(timeSec: number, picture: Picture, stance: Omit<Stance, 'timeSec'>, seen: SeenBall[] = []): void {
    const glimpse = this.glimpses.add(timeSec, picture, stance);
    if (this.knowsBall) {
      this.glimpses.findMotion(glimpse);
      const spots = this.spotsIn(glimpse);
      this.stretch.push({ timeSec, glimpse, spots });
      this.latest = plainBall(spots, this.stretch.at(-2)?.spots ?? []);
    }
    const sighted = seen.length > 0 && nearestInTime(this.glimpses.kept, seen[0].timeSec);
    if (sighted) this.lessons.sight(sighted, seen);
    const isReady = this.knowsBall || this.lessons.sightings.length >= EXAMPLES.enough;
    if (timeSec - (this.settledSec ??= timeSec) >= (isReady ? STRETCH_SEC : HISTORY_SEC)) this.settle();
  }

  /** Finds the path through the frames since it was last called. */
  settle(): void {
    const { lessons, knowsBall } = this;
    const nowSec = (this.settledSec = this.glimpses.kept.at(-1)?.timeSec ?? 0);
    if (!knowsBall && !this.learnFromHistory()) return;
    let path = knowsBall ? this.path() : this.searchAgain();
    const isInPlay = (): boolean => movingOn(path).length > SHARE.moving * this.stretch.length;
    const isRough = !knowsBall || !isInPlay() || path.length < SHARE.found * this.stretch.length;
    if (isRough || nowSec - (this.learnedSec ?? 0) >= LESSON_SEC) {
      const hasNews = lessons.follow(path);
      this.learnedSec = nowSec;
      if (hasNews) lessons.learn();
      if (hasNews && isRough) path = this.searchAgain();
    }
    this.isFollowing = isInPlay();
    this.fixes.push(...path.map(fixOf));
    if (lessons.hasTwin) this.otherFixes.push(...this.pathBeside(path).map(fixOf));
    this.stretch = [];
  }

  /** False if nothing so far shows a ball. */
  private learnFromHistory(): boolean {
    const { glimpses, lessons } = this;
    for (const glimpse of [...glimpses.kept, ...lessons.sightings.map((one) => one.glimpse)])
      glimpses.findMotion(glimpse);
    this.stretch = glimpses.kept.map((glimpse) => ({ timeSec: glimpse.timeSec, glimpse, spots: [] }));
    if (lessons.sightings.filter(({ isInPlay }) => isInPlay).length < EXAMPLES.fewest)
      lessons.sightFlights(this.searchAgain());
    if (lessons.sightings.length < EXAMPLES.fewest) return false;
    lessons.learn();
    return true;
  }

  private path(): Spot[] {
    this.stretch = this.log.withoutRepeats(this.stretch);
    return ballPath(
      this.stretch.map(({ spots }) => spots),
      this.fixes.at(-1),
    );
  }

  private searchAgain(): Spot[] {
    for (const frame of this.stretch) frame.spots = this.spotsIn(frame.glimpse);
    return this.path();
  }

  private spotsIn(glimpse: Glimpse): Spot[] {
    const { kept } = this.glimpses;
    const way = glimpse.timeSec - MOVE_SEC < kept[0].timeSec ? 1 : -1;
    return this.lessons.spotsIn(glimpse, nearestInTime(kept, glimpse.timeSec + way * MOVE_SEC) ?? glimpse);
  }

  private pathBeside(path: Spot[]): Spot[] {
    return ballPath(
      this.stretch.map(({ timeSec, spots }) => {
        const ball = nearestInTime(path, timeSec);
        return spots.filter(
          (spot) => ball?.timeSec === timeSec && spot.odds > 0 && distance(spot, ball) > spot.width,
        );
      }),
    );
  }
}
