import type { AssetKey } from '@/analysis/models/runtime';
import page from '@/assets/generated/analysis.html';
import objectDetector from '@/assets/generated/objectDetector.tflite';
import poseFull from '@/assets/generated/poseFull.tflite';
import poseLite from '@/assets/generated/poseLite.tflite';
import runtime from '@/assets/generated/runtime.wasm';

export const PAGE_ASSET: number = page;

const MODEL_ASSETS: Record<AssetKey, number> = {
  runtime,
  poseLite,
  poseFull,
  objectDetector,
};

export async function mapModelAssets<Value>(
  load: (asset: number) => Promise<Value>,
): Promise<Record<AssetKey, Value>> {
  const entries = Object.entries(MODEL_ASSETS).map(async ([key, asset]) => [key, await load(asset)]);
  return Object.fromEntries(await Promise.all(entries));
}
