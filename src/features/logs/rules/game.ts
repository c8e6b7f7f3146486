import { z } from 'zod';
import { GAME_SPORTS, GAME_STATS, type GameSport, type GameStat } from '@/lib/logTerms';
import { today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { pastDay, shortText, wholeNumber } from './fieldRules';

const ALL_STATS = [...new Set(Object.values(GAME_STATS).flat())];

export const gameRule = z
  .object({
    date: pastDay,
    sport: z.enum(GAME_SPORTS),
    opponent: shortText(80),
    minutes: wholeNumber(0, 300),
    stats: z.partialRecord(z.enum(ALL_STATS), wholeNumber(0, 300)),
  })
  .refine(
    ({ sport, stats }) => Object.keys(stats).every((stat) => GAME_STATS[sport].some((own) => own === stat)),
    {
      path: ['sport'],
      error: 'A stat belongs to another sport',
    },
  );

export type GameEntry = z.input<typeof gameRule>;

export interface GameValues {
  date: string;
  sport: GameSport;
  opponent: string;
  minutes: string;
  /** Of both sports, so that switching sport and back loses nothing. */
  stats: Record<string, string>;
}

export function gameValues(game?: GameEntry): GameValues {
  return {
    date: game?.date ?? today(),
    sport: game?.sport ?? 'basketball',
    opponent: game?.opponent ?? '',
    minutes: String(game?.minutes ?? ''),
    stats: Object.fromEntries(ALL_STATS.map((stat) => [stat, String(game?.stats[stat] ?? '')])),
  };
}

export function readGame(values: GameValues): GameEntry {
  const stats: readonly GameStat[] = GAME_STATS[values.sport];
  const filled = stats.filter((stat) => values.stats[stat].trim() !== '');
  return {
    ...values,
    minutes: parseCount(values.minutes),
    stats: Object.fromEntries(filled.map((stat) => [stat, parseCount(values.stats[stat])])),
  };
}
