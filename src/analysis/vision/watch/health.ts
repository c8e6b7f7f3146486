import type { Correction } from '../../frames/types';
import type { Change } from './change';

/** What one frame says about the camera and the picture. */
export interface FrameHealth extends Change {
  timeSec: number;
  correction: Correction;
  /** The view of the world that it shows, named by when that was first seen. Undefined for none that is known. */
  scene?: number;
  /** How much of the watch's focus is hidden, from 0 to 1. */
  hiddenShare: number;
  /** Fine detail, where 1 is the usual. */
  sharpness: number;
  /** It only shows the frame before again. This is known once the picture has moved on. */
  repeated: boolean;
  /** Movement begins here with a leap, so the still frames before it may have been frozen ones. */
  leaps: boolean;
}
