import { keepsPace } from '../frames/select';
import { nearestInTime, type Timed } from '../maths/series';

/** What the last few seconds showed: pictures, views or anything else with a time. Its memory does not grow. */
export class Recent<Kept extends Timed> {
  /** Oldest first. */
  readonly kept: Kept[] = [];
  private readonly isDue: (timeSec: number) => boolean;

  constructor(
    private readonly keptSec: number,
    maxHz = Infinity,
  ) {
    this.isDue = keepsPace(maxHz);
  }

  /** Calls `make` if this moment is to be kept. It may take over the memory of the one that has aged out. */
  add(timeSec: number, make: (spare?: Kept) => Kept): void {
    if (!this.isDue(timeSec)) return;
    let spare: Kept | undefined;
    while (this.kept.length > 0 && timeSec - this.kept[0].timeSec > this.keptSec) spare = this.kept.shift();
    this.kept.push(make(spare));
  }

  nearest(timeSec: number): Kept | undefined {
    return nearestInTime(this.kept, timeSec);
  }
}
