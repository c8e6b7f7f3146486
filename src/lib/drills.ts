export const DRILL_CODES = [
  'vertical_jump',
  'dash_10m',
  'shuttle_5105',
  'free_throws',
  'shootaround',
  'freestyle_dribble',
  'juggles',
] as const;

export type DrillCode = (typeof DRILL_CODES)[number];
export type DrillSport = 'combine' | 'basketball' | 'football';
export type DrillUnit = 'inches' | 'seconds' | 'percent' | 'count';

export interface DrillType {
  name: string;
  sport: DrillSport;
  unit: DrillUnit;
  betterIs: 'higher' | 'lower';
  maxClipSec: number;
  /** What the athlete marks on the preview before recording. */
  marks: 'none' | 'markers' | 'rim' | 'rimAndArc';
}

// prettier-ignore
export const DRILLS: Record<DrillCode, DrillType> = {
  vertical_jump:     { name: 'Vertical jump',     sport: 'combine',    unit: 'inches',  betterIs: 'higher', maxClipSec: 15,  marks: 'none' },
  dash_10m:          { name: '10 m dash',         sport: 'combine',    unit: 'seconds', betterIs: 'lower',  maxClipSec: 20,  marks: 'markers' },
  shuttle_5105:      { name: '5-10-5 shuttle',    sport: 'combine',    unit: 'seconds', betterIs: 'lower',  maxClipSec: 20,  marks: 'markers' },
  free_throws:       { name: 'Free throws',       sport: 'basketball', unit: 'percent', betterIs: 'higher', maxClipSec: 600, marks: 'rim' },
  shootaround:       { name: 'Shootaround',       sport: 'basketball', unit: 'percent', betterIs: 'higher', maxClipSec: 600, marks: 'rimAndArc' },
  freestyle_dribble: { name: 'Freestyle dribble', sport: 'basketball', unit: 'count',   betterIs: 'higher', maxClipSec: 300, marks: 'none' },
  juggles:           { name: 'Juggles',           sport: 'football',   unit: 'count',   betterIs: 'higher', maxClipSec: 300, marks: 'none' },
};
