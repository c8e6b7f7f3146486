import { DRILLS, type DrillCode } from '@/lib/drills';
import { pluralise } from '@/lib/pluralise';
import { withDecimals } from './decimals';
import { formatQuantity, toShown, type Units } from './units';

/** "12.1 in", "1.84 s", "70.0%", "42 touches". */
export function formatDrillValue(drill: DrillCode, value: number, units: Units): string {
  switch (DRILLS[drill].unit) {
    case 'inches':
      return formatQuantity(value, 'length', units);
    case 'seconds':
      return `${withDecimals(value, 2)} s`;
    case 'percent':
      return `${withDecimals(value, 1)}%`;
    case 'count':
      return pluralise(value, ...DRILLS[drill].repeat);
  }
}

/** "7/10": what stands beside every percentage. */
export function formatShare(makes: number, attempts: number): string {
  return `${makes}/${attempts}`;
}

/** The difference between two values: "0.21 s", "5.0 points". */
export function formatGap(drill: DrillCode, gap: number, units: Units): string {
  return DRILLS[drill].unit === 'percent'
    ? `${withDecimals(gap, 1)} points`
    : formatDrillValue(drill, gap, units);
}

/** A stored value as a number in the athlete's units. */
export function shownValue(drill: DrillCode, value: number, units: Units): number {
  return DRILLS[drill].unit === 'inches' ? toShown(value, 'length', units) : value;
}

/** "± 0.5", with the value's decimals. It rounds up, so as never to claim more than was measured. */
export function formatMargin(drill: DrillCode, margin: number, units: Units): string {
  const decimals = DRILLS[drill].unit === 'seconds' ? 2 : 1;
  const steps = Number((shownValue(drill, margin, units) * 10 ** decimals).toFixed(6));
  return `± ${(Math.ceil(steps) / 10 ** decimals).toFixed(decimals)}`;
}
