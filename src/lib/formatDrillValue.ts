import { DRILLS, type DrillCode } from '@/lib/drills';
import { pluralise } from '@/lib/pluralise';
import { formatQuantity, type Units } from './units';

/** "12.1 in", "1.84 s", "70.0%", "42 touches". */
export function formatDrillValue(drill: DrillCode, value: number, units: Units): string {
  switch (DRILLS[drill].unit) {
    case 'inches':
      return formatQuantity(value, 'length', units);
    case 'seconds':
      return `${value.toFixed(2)} s`;
    case 'percent':
      return `${value.toFixed(1)}%`;
    case 'count':
      return drill === 'juggles' ? pluralise(value, 'touch', 'touches') : pluralise(value, 'dribble');
  }
}

/** "7/10": what stands beside every percentage. */
export function formatShare(makes: number, attempts: number): string {
  return `${makes}/${attempts}`;
}
