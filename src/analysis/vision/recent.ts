import { keepsPace } from '../frames/select';
import { nearestInTime, type Timed } from '../maths/series';

/** What the last few seconds showed: pictures, views or anything else with a time. Its memory does not grow. */
export class Recent<Kept extends Timed> {
  /** Oldest first. */
  readonly kept: Kept[] = [];
  private readonly spares: Kept[] = [];
  private readonly isDue: (timeSec: number) => boolean;

  constructor(
    private readonly keptSec: number,
    maxHz = Infinity,
  ) {
    this.isDue = keepsPace(maxHz);
  }

  /**
   * Calls `make` if this moment is to be kept. It may take over the memory of one that has aged out. Those from
   * `inUseFromSec` on do not age out.
   */
  add(timeSec: number, make: (spare?: Kept) => Kept, inUseFromSec = Infinity): void {
    if (!this.isDue(timeSec)) return;
    const stays = (one: Kept): boolean =>
      timeSec - one.timeSec <= this.keptSec || one.timeSec >= inUseFromSec;
    while (this.kept.length > 0 && !stays(this.kept[0])) this.spares.push(...this.kept.splice(0, 1));
    this.kept.push(make(this.spares.pop()));
  }

  nearest(timeSec: number): Kept | undefined {
    return nearestInTime(this.kept, timeSec);
  }
}
