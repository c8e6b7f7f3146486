import type { Ref } from 'react';
import type { Allowance } from '@/lib/recordingAllowance';
import type { Footage } from '../clips/fileSystem';

export interface Camera {
  /** Pass the footage straight to the clip store, which is the only thing that can delete it. */
  record(limit: Allowance): Promise<Footage>;
  /** Does nothing unless a recording is running. */
  stop(): void;
}

/** The preview fills its parent, and the recording is exactly what it shows, so marks need no mapping. */
export interface CameraPreviewProps {
  ref: Ref<Camera>;
  facing: 'back' | 'front';
  /** Gives the picture's width over its height, which the parent must then have. */
  onReady: (aspect: number) => void;
  onError: () => void;
}

export type CameraAccess = 'granted' | 'denied' | 'unasked';

/** For an athlete who is too far away to read the screen. A result rises, and a refusal falls. */
export type Sound = 'tick' | 'go' | 'result' | 'refusal';
