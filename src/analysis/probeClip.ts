import { frameIndices } from './frames/select';
import type { TurnedBox } from './frames/types';
import type { Workbench } from './measureClip';
import { squareAroundFrame } from './models/crop';
import { estimatePose } from './models/pose';

/** Work on every frame that measures the device, not a drill: the benchmark's baselines, and the phone check. */
export interface ProbeRequest {
  probe: 'decode' | 'pose';
  toSec?: number;
}

export interface ProbeReport {
  status: 'probed';
  frames: number;
  width: number;
  height: number;
  lastFrameSec: number;
  /** Over the second half of the frames, by when the page has started and the model is up to speed. */
  msPerFrame: number;
}

const MIN_PRESENCE = 0.5;

export async function probeClip({ probe, toSec }: ProbeRequest, workbench: Workbench): Promise<ProbeReport> {
  const { clip, loadModel, onProgress } = workbench;
  const indices = frameIndices(clip, { toSec });
  const untimedFrames = indices.length >> 1;

  let startedMs = performance.now();
  let crop: TurnedBox = squareAroundFrame(clip);
  let frames = 0;
  let lastFrameSec = 0;
  for await (const { picture, timeSec } of clip.frames(indices)) {
    if (probe === 'pose') {
      const pose = await estimatePose(await loadModel('poseFull'), picture, crop);
      crop = pose.presence > MIN_PRESENCE ? pose.nextCrop : squareAroundFrame(clip);
    }
    lastFrameSec = timeSec;
    onProgress(++frames / indices.length);
    if (frames === untimedFrames) startedMs = performance.now();
  }
  const msPerFrame = (performance.now() - startedMs) / (frames - untimedFrames);
  return { status: 'probed', frames, width: clip.width, height: clip.height, lastFrameSec, msPerFrame };
}
