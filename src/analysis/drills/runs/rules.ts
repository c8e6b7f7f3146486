export interface RunRules {
  lengthM: number;
  /** How far the start and the finish lie inside the two markers. */
  insetM: number;
  turns: number;
  /** Where the hips are when fairly set, ahead of the line, and one deviation of that among athletes. */
  set: { aheadM: number; spreadM: number };
  /** From a little under the best ever run, timed from first movement, to a walk. */
  humanSec: { min: number; max: number };
  /** Times under this are world class, so the cones are likelier to be misplaced. */
  eliteSec: number;
}

const SHUTTLE_M = 9.144;

export const DASH: RunRules = {
  lengthM: 10,
  insetM: 0,
  turns: 0,
  set: { aheadM: -0.4, spreadM: 0.2 },
  humanSec: { min: 1.45, max: 5 },
  eliteSec: 1.65,
};

export const SHUTTLE: RunRules = {
  lengthM: SHUTTLE_M,
  insetM: SHUTTLE_M / 2,
  turns: 2,
  set: { aheadM: 0, spreadM: 0.2 },
  humanSec: { min: 3.6, max: 11 },
  eliteSec: 4,
};

/** A stretched arm or leg touches a line from about a metre. A trunk that turns further off than this did not. */
export const MAX_TURN_GAP_M = 1.3;

/** The line that a leg in this direction starts from. It finishes on the one that the other direction starts from. */
export const startLineM = ({ lengthM, insetM }: RunRules, direction: number): number =>
  direction > 0 ? insetM : lengthM - insetM;
