// How people move along a course in painted runs. Places are the chest's, in metres from the first cone.
export type Motion = (timeSec: number) => number;

export const SHUTTLE_M = 9.144;

const smooth = (share: number) => (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, share)))) / 2;

/** Speed builds towards a top speed, as in sprint studies. */
export function sprint({ startSec = 1, fromM = -0.2, topMps = 7.5, buildSec = 0.8 } = {}): Motion {
  return (timeSec) => {
    const elapsed = Math.max(0, timeSec - startSec);
    return fromM + topMps * (elapsed - buildSec * (1 - Math.exp(-elapsed / buildSec)));
  };
}

/** From rest to rest through each [time, place]. */
export function through(...stops: [timeSec: number, alongM: number][]): Motion {
  return (timeSec) =>
    stops.slice(1).reduce((alongM, [atSec, toM], i) => {
      const [fromSec, fromM] = stops[i];
      return alongM + (toM - fromM) * smooth((timeSec - fromSec) / (atSec - fromSec));
    }, stops[0][1]);
}

export function shuttle({ startSec = 1, side = 1, gapsM = [0.6, 0.6], fromM = SHUTTLE_M / 2 } = {}): Motion {
  const middle = SHUTTLE_M / 2;
  return through(
    [startSec, fromM],
    [startSec + 1.5, middle + side * (middle - gapsM[0])],
    [startSec + 3.8, middle - side * (middle - gapsM[1])],
    [startSec + 6.2, middle + side * 3.5],
  );
}

export const steady =
  (fromM: number, speedMps: number): Motion =>
  (timeSec) =>
    fromM + speedMps * timeSec;

export const plus =
  (...motions: Motion[]): Motion =>
  (timeSec) =>
    motions.reduce((total, motion) => total + motion(timeSec), 0);

export const sway =
  (reachM: number, hz: number, phase = 0): Motion =>
  (timeSec) =>
    reachM * Math.sin(2 * Math.PI * hz * timeSec + phase);

/** The first moment after `afterSec` at which a motion crosses a line. */
export function crossingSec(motion: Motion, lineM: number, afterSec: number): number {
  const side = Math.sign(motion(afterSec) - lineM);
  let timeSec = afterSec;
  while (Math.sign(motion(timeSec) - lineM) === side && timeSec < 60) timeSec += 0.0005;
  return timeSec;
}
