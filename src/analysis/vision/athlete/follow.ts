import type { Box, Frame, TurnedBox } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import type { ModelLoader } from '../../models/types';
import { type Body, bodyIn, cropAround, type PoseModel } from './body';
import { likeliestAthlete, peopleIn } from './find';
import { outlineOf, type Stance, stanceOf } from './track';

/** The pose model finds its person again after a move of this many body heights. */
const STEP_BETWEEN_LOOKS = 0.18;
/** A second look this soon shows how fast the athlete moves; a still one is looked at ever less often. */
const LOOK_GAP_SEC = { min: 0.15, max: 1.2 };
/** A search for a lost athlete is repeated after this share of the time that they have been lost. */
const SEARCH_GAP_SHARE = 0.25;

type Look = Pick<Frame, 'picture' | 'timeSec'>;

/** Follows one person through a clip, running the models as seldom as their movement allows. */
export class AthleteFollower {
  readonly stances: Stance[] = [];
  /** A look any later than this may lose the athlete, and so cost a search. */
  dueSec = -Infinity;
  /** How often a model has run, for a drill that keeps a budget. */
  modelRuns = 0;
  private crop: TurnedBox | undefined;
  private lostSinceSec: number | undefined;

  constructor(
    private readonly loadModel: ModelLoader,
    private readonly model: PoseModel,
  ) {}

  /** Follows the person in this outline from the next look on. */
  moveTo(outline: Box): void {
    this.crop = cropAround(outline);
    this.dueSec = -Infinity;
  }

  /** Looks where the athlete last was, and failing that for whoever is most like them. Frames come in order. */
  async look(frame: Look): Promise<Body | undefined> {
    const { timeSec } = frame;
    const body = (await this.bodyAt(frame, this.crop)) ?? (await this.search(frame));
    this.crop = body && { ...body.crop, angle: 0 };
    this.lostSinceSec = body ? undefined : (this.lostSinceSec ?? timeSec);
    const stance = body && stanceOf(body, timeSec);
    const gapSec = stance ? this.gapAfter(stance) : SEARCH_GAP_SHARE * (timeSec - (this.lostSinceSec ?? 0));
    this.dueSec = timeSec + clamp(gapSec, LOOK_GAP_SEC.min, LOOK_GAP_SEC.max);
    if (stance) this.stances.push(stance);
    return body;
  }

  private gapAfter({ timeSec, x, floorY, height }: Stance): number {
    const last = this.stances.at(-1);
    if (!last || last.timeSec === timeSec) return 0;
    const moved = Math.hypot(x - last.x, floorY - last.floorY) / height;
    return (timeSec - last.timeSec) * Math.min(2, STEP_BETWEEN_LOOKS / moved);
  }

  private async bodyAt({ picture }: Look, crop: TurnedBox | undefined): Promise<Body | undefined> {
    if (!crop) return undefined;
    this.modelRuns++;
    return bodyIn(this.loadModel, picture, crop, this.model);
  }

  private async search(frame: Look): Promise<Body | undefined> {
    this.modelRuns++;
    const people = await peopleIn(this.loadModel, frame.picture);
    const last = this.stances.at(-1);
    const person = likeliestAthlete(people, frame.picture, last && outlineOf(last));
    return this.bodyAt(frame, person && cropAround(person));
  }
}
