import { GRAVITY_IN_PER_SEC2 } from '@/lib/jumpHeight';

/** Athletes from 13 up stand within about a fifth of this. */
const TYPICAL_HEIGHT_IN = 67;

/** In body heights a second squared: it links how big an athlete looks to how fast they must fall. */
export const GRAVITY = GRAVITY_IN_PER_SEC2 / TYPICAL_HEIGHT_IN;

/** Seconds to fall from rest through this many body heights. */
export const fallSec = (drop: number): number => Math.sqrt((2 * Math.max(0, drop)) / GRAVITY);

/** Body heights fallen from rest in this many seconds. */
export const dropIn = (sec: number): number => (GRAVITY * sec ** 2) / 2;
