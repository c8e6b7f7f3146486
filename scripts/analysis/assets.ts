import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AssetKey } from '@/analysis/models/runtime';
import { ASSET_MAKERS } from '../models';
import { pinned } from '../models/pinned';
import { PROJECT_ROOT } from '../packageFile';
import { buildPage } from './buildPage';

const FOLDER = join(PROJECT_ROOT, 'src/assets/generated');

export const ASSET_KEYS = Object.keys(ASSET_MAKERS) as AssetKey[];
export const PAGE_PATH = join(FOLDER, 'analysis.html');
export const assetPath = (key: AssetKey): string =>
  join(FOLDER, key + (key === 'runtime' ? '.wasm' : '.tflite'));

const changedAt = (path: string): number => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function lastChangeIn(...folders: string[]): number {
  const files = folders
    .map((folder) => join(PROJECT_ROOT, folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
    );
  return Math.max(...[...files, join(PROJECT_ROOT, 'package-lock.json')].map(changedAt));
}

async function refresh(
  path: string,
  sourcesChangedAt: number,
  make: () => Uint8Array | Promise<string>,
): Promise<void> {
  if (changedAt(path) > sourcesChangedAt) return;
  // Renamed into place, so that a command running beside this one never reads half a file.
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, await make());
  renameSync(draft, path);
}

/** Builds the analysis page and its models, where they are missing or older than their sources. */
export async function prepareAnalysisAssets(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const modelsChangedAt = lastChangeIn('scripts/models');
  for (const key of ASSET_KEYS)
    await refresh(assetPath(key), modelsChangedAt, () => pinned(key, ASSET_MAKERS[key]()));
  const pageChangedAt = lastChangeIn('src/analysis', 'src/lib', 'scripts/analysis');
  await refresh(PAGE_PATH, pageChangedAt, buildPage);
}
