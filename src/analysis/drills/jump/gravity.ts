import { GRAVITY_IN_PER_SEC2 } from '@/lib/jumpHeight';
import { HUMAN_HEIGHT_M } from '../../vision/athlete/body';

const METRES_PER_INCH = 0.0254;

/** In body heights a second squared: it links how big an athlete looks to how fast they must fall. */
export const GRAVITY = (GRAVITY_IN_PER_SEC2 * METRES_PER_INCH) / HUMAN_HEIGHT_M.typical;

/** Seconds to fall from rest through this many body heights. */
export const fallSec = (drop: number): number => Math.sqrt((2 * Math.max(0, drop)) / GRAVITY);

/** Body heights fallen from rest in this many seconds. */
export const dropIn = (sec: number): number => (GRAVITY * sec ** 2) / 2;
