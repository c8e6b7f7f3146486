import { z } from 'zod';
import { GAME_SPORTS, GAME_STATS, type GameSport, type GameStat, type StatLine } from '@/lib/logTerms';
import { today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { pluralise } from '@/lib/pluralise';
import { pastDay, type Setting, shortText, wholeNumber } from './fieldRules';

const ALL_STATS = [...new Set(Object.values(GAME_STATS).flat())];

export interface GameEntry {
  date: string;
  sport: GameSport;
  opponent: string;
  minutes: number;
  stats: StatLine;
}

const isStatOf = (sport: GameSport, stat: string): boolean => GAME_STATS[sport].some((own) => own === stat);

export function gameRule({ before, birthDate }: Setting<GameEntry> = {}): z.ZodType<GameEntry, GameEntry> {
  return z
    .object({
      date: pastDay(before?.date, birthDate),
      sport: z.enum(GAME_SPORTS),
      opponent: shortText(80),
      minutes: wholeNumber(0, 300),
      stats: z.partialRecord(z.enum(ALL_STATS), wholeNumber(0, 300)),
    })
    .refine(({ sport, stats }) => Object.keys(stats).every((stat) => isStatOf(sport, stat)), {
      path: ['sport'],
      error: 'A stat belongs to another sport',
    });
}

/** The saved stats that a change of sport has no place for. */
export function statsErased(entry: GameEntry, before?: GameEntry): StatLine {
  return Object.fromEntries(
    Object.entries(before?.stats ?? {}).filter(([stat]) => !isStatOf(entry.sport, stat)),
  );
}

/** "14 points", "1 assist", in the sport's own order. */
export function describeStats(sport: GameSport, stats: StatLine): string[] {
  return GAME_STATS[sport].flatMap((stat) => {
    const count = stats[stat];
    return count === undefined ? [] : [pluralise(count, stat.slice(0, -1))];
  });
}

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
