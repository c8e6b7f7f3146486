import { bisectLeft } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { sharedSec, type Span } from '../../maths/series';
import { Recent } from '../../vision/recent';
import { Watch } from '../../vision/watch';
import { OPENING_SEC, type PictureLog } from '../../vision/watch/pictureLog';
import type { Trouble, TroubleKind } from '../../vision/watch/troubles';
import type { DrillContext } from '../types';
import { type Arc, ArcLinker } from './arcs';
import { AttemptLog } from './attempts';
import type { Court } from './court';
import type { Snapshot } from './flight';
import { boxInPixels, isCloseUp } from './hoop';
import { type Glimpse, HoopWatcher } from './hoopWatcher';
import { type Presence, withAbsences } from './presence';
import type { Rim } from './rim';
import { findShooter, type Placing, placeToes, type Shooter } from './shooter';
import { judge, type NetSample, type Verdict } from './verdict';

/** A falling ball moves about its own width between frames at this rate; more frames add nothing. */
const WATCH_HZ = 30;
/** What must be in sight to judge a shot, in rim widths: the rim, the net, and the ball's last fall. */
const IN_SIGHT: Box = { x: -1.25, y: -1.25, width: 2.5, height: 2.5 };
/**
 * The longest flight and the jump before it, plus the time that it takes to recognise a shot; often enough to
 * follow a ball back to the hands; and with the detail that the person detector takes.
 */
const HISTORY = { sec: 4.2, hz: 10, pixels: 640 * 360 };

export interface WatchedShot extends Verdict {
  /** Absent when there is no line, or the shooter's feet could not be seen. */
  placing?: Placing;
  rangeUnknown: boolean;
  /** What was wrong with the picture at the decisive time. It makes the shot unclear. */
  trouble?: TroubleKind;
}

export interface Session {
  shots: WatchedShot[];
  /** The flights that brought them. */
  approaches: Arc[];
  /** When something flew near the hoop that was no shot. */
  strays: Span[];
  troubles: Trouble[];
  log: PictureLog;
}

/** One pass over the clip. It keeps a few seconds of small pictures, and a few numbers for each frame. */
export async function watchShots(context: DrillContext, hoop: Rim, court?: Court): Promise<Session> {
  const { clip, loadModel, onProgress } = context;
  const closeUp = isCloseUp(hoop, clip);
  const floor = court && { loadModel, court, hoop };
  const watch = new Watch(clip, onProgress);
  const watcher = new HoopWatcher(hoop);
  const linker = new ArcLinker();
  const log = new AttemptLog(closeUp);
  const recent = new Recent<Snapshot>(HISTORY.sec, HISTORY.hz);
  const samples: (NetSample & Presence)[] = [];
  const shooters = new Map<number, Shooter | undefined>();

  function link({ sightings, ...sample }: Glimpse): Arc[] {
    samples.push(sample);
    return linker.add(sample.timeSec, sightings);
  }

  async function record(arcs: Arc[]): Promise<void> {
    for (const { atSec, approach } of arcs.flatMap((arc) => log.add(arc) ?? [])) {
      if (floor && approach) shooters.set(atSec, await findShooter(floor, approach, recent.kept));
    }
  }

  /** Toes need the video's full detail, so a shooter near the line is decoded again. */
  async function placingAt(atSec: number): Promise<Placing | undefined> {
    const shooter = shooters.get(atSec);
    if (!floor || !shooter?.onLine) return shooter;
    const indices = shooter.plantedSec.map((timeSec) => bisectLeft(clip.times, timeSec)).reverse();
    const pictures: Picture[] = [];
    for await (const { picture } of watch.revisit(indices)) pictures.unshift(picture.copy());
    onProgress(1);
    return placeToes(floor, shooter, pictures);
  }

  // What covered the hoop in the first frame must first be forgotten, or the hoop would seem to be hiding it.
  const focusSec = (hoop.uncoveredSec ?? -Infinity) + OPENING_SEC;
  for await (const frame of watch.frames(WATCH_HZ)) {
    const { timeSec, picture, inView } = frame;
    if (timeSec >= focusSec) watch.focus ??= boxInPixels(hoop, IN_SIGHT);
    if (floor)
      recent.add(timeSec, (spare) => ({
        timeSec,
        inView,
        picture: picture.copy(spare?.picture, HISTORY.pixels),
      }));
    await record(watcher.add(frame).flatMap(link));
  }
  await record([...watcher.finish().flatMap(link), ...linker.finish()]);

  const troubles = withAbsences(watch.log.troubles(), samples);
  const shots: WatchedShot[] = [];
  for (const shot of judge(log.attempts, samples, closeUp)) {
    const placing = await placingAt(shot.atSec);
    const trouble = troubles.find((spell) => sharedSec(spell, shot.decisive) >= 0)?.kind;
    const unclear = shot.unclear || trouble !== undefined;
    shots.push({ ...shot, unclear, trouble, placing, rangeUnknown: court !== undefined && !placing });
  }
  return {
    shots,
    approaches: log.attempts.flatMap(({ approach }) => (approach ? [approach] : [])),
    strays: log.strays,
    troubles,
    log: watch.log,
  };
}
