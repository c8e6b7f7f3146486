import { z } from 'zod';
import { today } from '@/lib/calendar';
import { withDecimals } from '@/lib/decimals';
import { parseAmount } from '@/lib/parseNumber';
import { toShown, toStored, unitSymbol, type Quantity, type Units } from '@/lib/units';
import { pastDay, type Setting } from './fieldRules';

const LIMITS = {
  length: { name: 'Height', min: 36, max: 96 },
  weight: { name: 'Weight', min: 60, max: 400 },
} satisfies Record<Quantity, unknown>;

/** A limit typed exactly in metric must not fail on the last bit of its conversion. */
const CONVERSION_ERROR = 1e-9;

function measureRule(quantity: Quantity, units: Units): z.ZodType<number, number> {
  const { name, min, max } = LIMITS[quantity];
  // Rounded inwards, so that both numbers in the message are accepted.
  const lowest = Math.ceil(toShown(min, quantity, units) * 10) / 10;
  const highest = Math.floor(toShown(max, quantity, units) * 10) / 10;
  const symbol = unitSymbol(quantity, units);
  const outOfRange = `${name} must be between ${lowest} and ${highest} ${symbol}`;
  return z
    .number(`Enter your ${name.toLowerCase()} as a number`)
    .min(min - CONVERSION_ERROR, outOfRange)
    .max(max + CONVERSION_ERROR, outOfRange);
}

export interface BodyEntry {
  date: string;
  heightIn: number;
  weightLb: number;
}

/** Checks inches and pounds. `units` only words the messages. */
export function bodyRule(
  units: Units,
  { before, birthDate }: Setting<BodyEntry> = {},
): z.ZodType<BodyEntry, BodyEntry> {
  return z.object({
    date: pastDay(before?.date, birthDate),
    heightIn: measureRule('length', units),
    weightLb: measureRule('weight', units),
  });
}

/** Height and weight are text in the user's units. They keep the entry's names, so that errors find their fields. */
export type BodyValues = Record<keyof BodyEntry, string>;

function toText(stored: number | undefined, quantity: Quantity, units: Units): string {
  return stored === undefined ? '' : String(Number(withDecimals(toShown(stored, quantity, units), 2)));
}

/** A new entry starts with the height of the `latest`, since height changes slowly. */
export function bodyValues(units: Units, body?: BodyEntry, latest?: BodyEntry): BodyValues {
  return {
    date: body?.date ?? today(),
    heightIn: toText((body ?? latest)?.heightIn, 'length', units),
    weightLb: toText(body?.weightLb, 'weight', units),
  };
}

export function readBody(
  values: BodyValues,
  units: Units,
  before?: BodyEntry,
  latest?: BodyEntry,
): BodyEntry {
  // The form shows a rounded number. Unless that was changed, the stored one stands.
  const read = (typed: string, stored: number | undefined, quantity: Quantity): number => {
    const shown = parseAmount(typed);
    const unchanged = stored !== undefined && shown === Number(toText(stored, quantity, units));
    return unchanged ? stored : toStored(shown, quantity, units);
  };
  return {
    date: values.date,
    heightIn: read(values.heightIn, (before ?? latest)?.heightIn, 'length'),
    weightLb: read(values.weightLb, before?.weightLb, 'weight'),
  };
}
