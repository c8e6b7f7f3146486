export const GAME_SPORTS = ['basketball', 'football'] as const;
export type GameSport = (typeof GAME_SPORTS)[number];

export const GAME_STATS = {
  basketball: ['points', 'rebounds', 'assists', 'steals', 'blocks', 'turnovers'],
  football: ['goals', 'assists', 'shots', 'tackles', 'saves'],
} as const satisfies Record<GameSport, readonly string[]>;
export type GameStat = (typeof GAME_STATS)[GameSport][number];

/** A stat left blank is absent, which is not the same as 0. */
export type StatLine = Partial<Record<GameStat, number>>;

export interface Nap {
  /** ISO 8601, with the UTC offset of the place where it was logged. */
  start: string;
  durationMin: number;
}

export const INJURY_SIDES = ['left', 'right', 'both', 'na'] as const;
export type InjurySide = (typeof INJURY_SIDES)[number];

export const INJURY_STATUSES = ['active', 'rehab', 'returned'] as const;
export type InjuryStatus = (typeof INJURY_STATUSES)[number];

export const SPORT_LABELS: Record<GameSport, string> = { basketball: 'Basketball', football: 'Football' };

export const SIDE_LABELS: Record<InjurySide, string> = {
  left: 'Left',
  right: 'Right',
  both: 'Both sides',
  na: 'Not applicable',
};

export const STATUS_LABELS: Record<InjuryStatus, string> = {
  active: 'Active',
  rehab: 'In rehab',
  returned: 'Returned',
};

export const PAIN_HELP = 'From 0, none, to 10, the worst.';
