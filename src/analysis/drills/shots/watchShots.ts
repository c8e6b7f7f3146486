import { median } from 'd3-array';
import { frameIndices } from '../../frames/select';
import { distance } from '../../maths/geometry';
import type { DrillContext } from '../types';
import { type Arc, ArcLinker, firstOf, lastOf } from './arcs';
import { AttemptLog } from './attempts';
import type { Court } from './court';
import type { Hoop } from './hoop';
import { HoopLock } from './hoopLock';
import { type Glimpse, HoopWatcher } from './hoopWatcher';
import { RecentPictures } from './recentPictures';
import { placeShooter, type Placing } from './shooter';
import { judge, type NetSample, type Verdict } from './verdict';

/** A falling ball moves about its own width between frames at this rate; more frames add nothing. */
const WATCH_HZ = 30;
/** A rim that spans this share of the frame's longer side is under 3.5 m from a phone, and so well above it. */
const CLOSE_UP_SHARE = 0.18;

export interface WatchedShot extends Verdict {
  /** Absent when there is no line, or the shooter's feet could not be seen. */
  placing?: Placing;
}

/** How well the hoop could be watched. */
export interface Filming {
  closeUp: boolean;
  rimPixels: number;
  /** How many times a second the ball was seen, in a typical shot. */
  sightingHz: number;
  /** The furthest that the hoop was from its marks as a shot came in, in rim widths. */
  drift: number;
  /** How long the hoop was out of sight. */
  blindSec: number;
}

const rateOf = (arc: Arc): number => (arc.length - 1) / (lastOf(arc).timeSec - firstOf(arc).timeSec);

/** One pass over the clip. It keeps a few seconds of pictures, and a few numbers for each frame. */
export async function watchShots(
  context: DrillContext,
  marked: Hoop,
  court?: Court,
): Promise<{ shots: WatchedShot[]; filming: Filming }> {
  const { clip, onProgress } = context;
  const indices = frameIndices(clip, { maxHz: WATCH_HZ });
  const durationSec = clip.times[clip.times.length - 1] - clip.times[0];
  const closeUp = marked.width >= CLOSE_UP_SHARE * Math.max(clip.width, clip.height);
  const lock = new HoopLock(marked);
  const watcher = new HoopWatcher(durationSec);
  const linker = new ArcLinker();
  const log = new AttemptLog(closeUp);
  const recent = new RecentPictures();
  const net: NetSample[] = [];
  const placings = new Map<number, Placing | undefined>();
  let hoop = marked;
  let drift = 0;

  function link({ timeSec, sightings, netStir }: Glimpse): Arc[] {
    net.push({ timeSec, netStir });
    return linker.add(timeSec, sightings);
  }

  async function record(arcs: Arc[]): Promise<void> {
    for (const { atSec, approach } of arcs.flatMap((arc) => log.add(arc) ?? [])) {
      drift = Math.max(drift, distance(hoop.centre, marked.centre) / marked.width);
      if (court && approach)
        placings.set(atSec, await placeShooter(context, court, approach, recent.snapshots));
    }
  }

  let done = 0;
  for await (const { picture, timeSec } of clip.frames(indices)) {
    hoop = lock.follow(picture, timeSec);
    if (court) recent.add(picture, hoop, timeSec);
    await record(watcher.add(picture, hoop, timeSec).flatMap(link));
    onProgress(++done / indices.length);
  }
  await record([...watcher.finish().flatMap(link), ...linker.finish()]);

  const shots = judge(log.attempts, net, closeUp).map((shot) => ({
    ...shot,
    placing: placings.get(shot.atSec),
  }));
  const sightingHz = median(log.attempts, ({ approach }) => approach && rateOf(approach)) ?? 0;
  const blindSec = durationSec - lock.heldSec;
  return { shots, filming: { closeUp, rimPixels: marked.width, sightingHz, drift, blindSec } };
}
