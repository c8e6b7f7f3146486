import type { Measurement } from '@/analysis/contract';
import { isTrusted, type Comparison } from '@/features/progress/rules/bests';
import { scoreOf } from '@/features/progress/rules/score';
import type { DrillCode } from '@/lib/drills';
import { formatDrillValue } from '@/lib/formatDrillValue';
import type { Units } from '@/lib/units';
import type { Announcement } from '@/services/speech/voice';
import type { Interruption, Take } from '../flow/state';

/** A voice reads "2.15 s" as a letter, and "12.1 in" as a preposition. */
const UNIT_WORDS: Record<string, string> = { s: 'seconds', in: 'inches', cm: 'centimetres' };

/** Only after a decimal, which every measured value has: "1 in 10" is not a length. */
const withUnitsInFull = (text: string): string =>
  text.replace(
    /(\d\.\d+)\s(s|in|cm)\b/g,
    (_, number: string, unit: string) => `${number} ${UNIT_WORDS[unit]}`,
  );

const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.flatMap((part) => (part ? withUnitsInFull(part).replace(/\.?$/, '.') : [])).join(' ');

const STOPPED_EARLY = 'The recording stopped early';

export function resultAloud(
  drill: DrillCode,
  { measurement, take }: { measurement: Measurement; take: Take },
  comparison: Comparison | null,
  units: Units,
): Announcement {
  const score = scoreOf(measurement);
  const value = formatDrillValue(drill, score.value, units);
  const words = sentences(
    score.attempts === null ? value : `${score.makes} of ${score.attempts}, ${value.replace('.0%', '%')}`,
    !isTrusted(score) && 'Low confidence',
    comparison?.standing !== 'barred' && comparison?.message,
    take.stoppedBy && STOPPED_EARLY,
  );
  return { sound: 'result', words };
}

export function refusalAloud(reason: string, take: Take): Announcement {
  return { sound: 'refusal', words: sentences('Not measured', take.stoppedBy && STOPPED_EARLY, reason) };
}

/** An athlete at the start line cannot see that the camera has given up. One who left the app has the phone. */
export function interruptionAloud(interruption: Interruption): Announcement | undefined {
  if (interruption === 'backgrounded') return undefined;
  const cause = interruption === 'diskFull' ? 'The phone ran out of space' : 'The camera stopped';
  return { sound: 'refusal', words: sentences(cause, 'Nothing was measured') };
}
