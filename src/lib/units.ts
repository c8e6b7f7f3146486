import { withDecimals } from './decimals';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];
export type Quantity = 'length' | 'weight';

/** Values are stored in inches and pounds. `perStored` is exact, by the definitions of those units. */
const SHOWN_UNITS: Record<Units, Record<Quantity, { symbol: string; perStored: number }>> = {
  imperial: { length: { symbol: 'in', perStored: 1 }, weight: { symbol: 'lb', perStored: 1 } },
  metric: { length: { symbol: 'cm', perStored: 2.54 }, weight: { symbol: 'kg', perStored: 0.45359237 } },
};

export function unitSymbol(quantity: Quantity, units: Units): string {
  return SHOWN_UNITS[units][quantity].symbol;
}

/** From inches or pounds to the user's units, unrounded. */
export function toShown(stored: number, quantity: Quantity, units: Units): number {
  return stored * SHOWN_UNITS[units][quantity].perStored;
}

/** From the user's units to inches or pounds, unrounded. */
export function toStored(shown: number, quantity: Quantity, units: Units): number {
  return shown / SHOWN_UNITS[units][quantity].perStored;
}

/** "12.1 in", "68.0 kg". */
export function formatQuantity(stored: number, quantity: Quantity, units: Units): string {
  return `${withDecimals(toShown(stored, quantity, units), 1)} ${unitSymbol(quantity, units)}`;
}

const FEET_PER_METRE = 3.28;

/** A distance to pace out, not to measure. */
export function roughDistance(metres: number, units: Units): string {
  return units === 'metric' ? `${metres}\u00a0m` : `${Math.round(metres * FEET_PER_METRE)}\u00a0ft`;
}
