import type { AssetKey } from '@/analysis/models/runtime';
import { packageFile } from '../packageFile';
import { objectDetector } from './objectDetector';
import { pruneOutputs } from './pruneOutputs';

/** The build without relaxed SIMD runs on iOS too, and gives the same numbers on every processor. */
export const LITERT_BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';

/** Landmarks, presence and the heatmap. The segmentation mask and the world landmarks go unused. */
const POSE_OUTPUTS = [0, 1, 3];

const pose = (size: string): Uint8Array =>
  pruneOutputs(packageFile(`@mediapipe/pose/pose_landmark_${size}.tflite`), POSE_OUTPUTS);

/** How each binary file that the analysis page reads is made from the installed packages. */
export const ASSET_MAKERS: Record<AssetKey, () => Uint8Array> = {
  runtime: () => packageFile(`${LITERT_BUILD}.wasm`),
  poseLite: () => pose('lite'),
  poseFull: () => pose('full'),
  objectDetector,
};
