export type DrillSport = 'combine' | 'basketball' | 'football';
export type DrillUnit = 'inches' | 'seconds' | 'percent' | 'count';
export type DrillScene = 'jump' | 'dash' | 'shuttle' | 'freeThrow' | 'shootaround' | 'dribble' | 'juggle';

/** Words a distance in metres in the athlete's units. */
type Pace = (metres: number) => string;

export interface DrillType {
  name: string;
  sport: DrillSport;
  unit: DrillUnit;
  betterIs: 'higher' | 'lower';
  maxClipSec: number;
  /** What the athlete does again and again in one clip. A count is a number of these. */
  repeat: [one: string, many: string];
  /** What the athlete marks on the preview before recording. */
  marks: 'none' | 'markers' | 'rim' | 'rimAndArc';
  /** With `markers`: each one's tag, and what ends "Tap the foot of …". */
  markers?: { name: string; target: string }[];
  guide: {
    /** The drawing of where the phone goes. */
    scene: DrillScene;
    steps: (pace: Pace) => string[];
    /** What exactly is measured. */
    measures: string;
  };
}

/** How far back the phone stands, in metres, so that the whole drill is in frame. */
export const STAND_BACK = { body: 3, run: 9 };

const MARK_RIM = 'On the camera picture, tap the two ends of the rim.';
const propUpright = (pace: Pace): string => `Prop the phone upright, about ${pace(STAND_BACK.body)} away.`;

const CATALOGUE = {
  vertical_jump: {
    name: 'Vertical jump',
    sport: 'combine',
    unit: 'inches',
    betterIs: 'higher',
    maxClipSec: 15,
    repeat: ['jump', 'jumps'],
    marks: 'none',
    guide: {
      scene: 'jump',
      steps: (pace) => [
        propUpright(pace),
        'Stand side-on, with your whole body and the floor in frame and room above your head.',
        'Jump straight up. Land on the same spot, on your toes, with straight legs.',
      ],
      measures: 'Height comes from your time in the air. Jump more than once and the best one counts.',
    },
  },
  dash_10m: {
    name: '10 m dash',
    sport: 'combine',
    unit: 'seconds',
    betterIs: 'lower',
    maxClipSec: 20,
    repeat: ['run', 'runs'],
    marks: 'markers',
    markers: [
      { name: 'Start', target: 'the start cone' },
      { name: 'Finish', target: 'the finish cone' },
    ],
    guide: {
      scene: 'dash',
      steps: (pace) => [
        'Put bright cones on the start and finish lines, 10\u00a0m (32\u00a0ft 10\u00a0in) apart.',
        `Prop the phone on its side at waist height, level with the middle and about ${pace(STAND_BACK.run)} back, with both cones in frame.`,
        'On the camera picture, tap the foot of each cone.',
        'Hold still at the start for a second, then sprint close beside the cones and past the finish. Either direction works.',
      ],
      measures:
        'The clock runs from your first movement until your chest crosses the finish, so it reads slower than timing gates.',
    },
  },
  shuttle_5105: {
    name: '5-10-5 shuttle',
    sport: 'combine',
    unit: 'seconds',
    betterIs: 'lower',
    maxClipSec: 20,
    repeat: ['run', 'runs'],
    marks: 'markers',
    markers: [
      { name: 'Cone 1', target: 'one outer cone' },
      { name: 'Cone 2', target: 'the other outer cone' },
    ],
    guide: {
      scene: 'shuttle',
      steps: (pace) => [
        'Put three bright cones in a row, 5\u00a0yd (4.57\u00a0m) apart.',
        `Prop the phone on its side at waist height, on the middle line and about ${pace(STAND_BACK.run)} back, with all three in frame.`,
        'On the camera picture, tap the foot of each outer cone.',
        'Hold still on the middle line for a second. Run close beside the cones: to either side, across to the other, and back through the middle.',
      ],
      measures:
        'The clock runs from your first movement to the last crossing. A turn short of its line fails; the hand touch is not checked.',
    },
  },
  free_throws: {
    name: 'Free throws',
    sport: 'basketball',
    unit: 'percent',
    betterIs: 'higher',
    maxClipSec: 600,
    repeat: ['shot', 'shots'],
    marks: 'rim',
    guide: {
      scene: 'freeThrow',
      steps: () => [
        'Prop the phone on its side, off to one side of the lane and facing the hoop.',
        'Keep the hoop in frame, with room above the rim and below the net. You can be out of frame.',
        MARK_RIM,
      ],
      measures: 'Every shot at this hoop counts as a make or a miss, so shoot alone.',
    },
  },
  shootaround: {
    name: 'Shootaround',
    sport: 'basketball',
    unit: 'percent',
    betterIs: 'higher',
    maxClipSec: 600,
    repeat: ['shot', 'shots'],
    marks: 'rimAndArc',
    guide: {
      scene: 'shootaround',
      steps: () => [
        'Prop the phone on its side, behind the three-point line and as high as you can.',
        'Keep the hoop, the line and your feet in frame wherever you shoot from.',
        `${MARK_RIM} Then tap along the three-point line, if there is one.`,
      ],
      measures:
        'Every shot at this hoop counts as a make or a miss, so shoot alone. Your feet before the release decide a three.',
    },
  },
  freestyle_dribble: {
    name: 'Freestyle dribble',
    sport: 'basketball',
    unit: 'count',
    betterIs: 'higher',
    maxClipSec: 300,
    repeat: ['dribble', 'dribbles'],
    marks: 'none',
    guide: {
      scene: 'dribble',
      steps: (pace) => [
        propUpright(pace),
        'Keep your whole body, the ball and the floor in frame.',
        'Dribble any way you like, with one ball.',
      ],
      measures: 'Each bounce on the floor under your control counts. A dropped ball does not.',
    },
  },
  juggles: {
    name: 'Juggles',
    sport: 'football',
    unit: 'count',
    betterIs: 'higher',
    maxClipSec: 300,
    repeat: ['touch', 'touches'],
    marks: 'none',
    guide: {
      scene: 'juggle',
      steps: (pace) => [
        propUpright(pace),
        'Keep your whole body, the ball and the ground in frame, with room above your head.',
        'Keep the ball up with your feet, thighs and head. After a drop, just start again.',
      ],
      measures:
        'Your longest streak counts. The ground or a catch ends one, and the pick-up flick is not a touch.',
    },
  },
} satisfies Record<string, DrillType>;

export type DrillCode = keyof typeof CATALOGUE;
export const DRILLS: Record<DrillCode, DrillType> = CATALOGUE;
export const DRILL_CODES = Object.keys(CATALOGUE) as [DrillCode, ...DrillCode[]];
