// The preview refuses such markers before recording, and the analysis refuses them in any clip.

/** With the course under this share of the frame's long side, the athlete is too small to follow. */
export const MIN_SPAN_SHARE = 0.2;
/** Markers on a steeper slant than this run away from the phone, and the finish is then a guess in depth. */
export const MAX_SLANT_RAD = (20 * Math.PI) / 180;
