import type { DrillCode } from '@/lib/drills';
import type { Units } from '@/lib/units';

export interface Guide {
  steps: string[];
  /** What exactly is measured. */
  measures: string;
}

const FEET_PER_METRE = 3.28;

/** A distance to pace out, not to measure. */
export function roughDistance(metres: number, units: Units): string {
  return units === 'metric' ? `${metres}\u00a0m` : `${Math.round(metres * FEET_PER_METRE)}\u00a0ft`;
}

/** How far back the phone stands, in metres, so that the whole drill is in frame. */
export const STAND_BACK = { body: 3, run: 9 };

const MARK_RIM = 'On the camera picture, tap the two ends of the rim.';

export function guideFor(drill: DrillCode, units: Units): Guide {
  const propUpright = `Prop the phone upright, about ${roughDistance(STAND_BACK.body, units)} away.`;
  const runBack = roughDistance(STAND_BACK.run, units);
  const guides: Record<DrillCode, Guide> = {
    vertical_jump: {
      steps: [
        propUpright,
        'Stand side-on, with your whole body and the floor in frame and room above your head.',
        'Jump straight up. Land on the same spot, on your toes, with straight legs.',
      ],
      measures: 'Height comes from your time in the air. Jump more than once and the best one counts.',
    },
    dash_10m: {
      steps: [
        'Put bright cones on the start and finish lines, 10\u00a0m (32\u00a0ft 10\u00a0in) apart.',
        `Prop the phone on its side at waist height, level with the middle and about ${runBack} back, with both cones in frame.`,
        'On the camera picture, tap the foot of each cone.',
        'Hold still at the start for a second, then sprint close beside the cones and past the finish. Either direction works.',
      ],
      measures:
        'The clock runs from your first movement until your chest crosses the finish, so it reads slower than timing gates.',
    },
    shuttle_5105: {
      steps: [
        'Put three bright cones in a row, 5\u00a0yd (4.57\u00a0m) apart.',
        `Prop the phone on its side at waist height, on the middle line and about ${runBack} back, with all three in frame.`,
        'On the camera picture, tap the foot of each outer cone.',
        'Hold still on the middle line for a second. Run close beside the cones: to either side, across to the other, and back through the middle.',
      ],
      measures:
        'The clock runs from your first movement to the last crossing. A turn short of its line fails; the hand touch is not checked.',
    },
    free_throws: {
      steps: [
        'Prop the phone on its side, off to one side of the lane and facing the hoop.',
        'Keep the hoop in frame, with room above the rim and below the net. You can be out of frame.',
        MARK_RIM,
      ],
      measures: 'Every shot is counted as a make or a miss.',
    },
    shootaround: {
      steps: [
        'Prop the phone on its side, behind the three-point line and as high as you can.',
        'Keep the hoop, the line and your feet in frame wherever you shoot from.',
        `${MARK_RIM} Then tap along the three-point line, if there is one.`,
      ],
      measures: 'Every shot is counted as a make or a miss. Your feet before the release decide a three.',
    },
    freestyle_dribble: {
      steps: [
        propUpright,
        'Keep your whole body, the ball and the floor in frame.',
        'Dribble any way you like, with one ball.',
      ],
      measures: 'Each bounce on the floor under your control counts. A dropped ball does not.',
    },
    juggles: {
      steps: [
        propUpright,
        'Keep your whole body, the ball and the ground in frame, with room above your head.',
        'Keep the ball up with your feet, thighs and head. After a drop, just start again.',
      ],
      measures:
        'Your longest streak counts. The ground or a catch ends one, and the pick-up flick is not a touch.',
    },
  };
  return guides[drill];
}
