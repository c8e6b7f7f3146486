import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AnalysisRequest } from '@/analysis/contract';
import { PROJECT_ROOT } from '../../scripts/packageFile';

/** Labelled clips that may not be redistributed, so they lie beside the checkout or are absent. */
const FOLDER = join(PROJECT_ROOT, '../shared/footage');

export const hasFootage: boolean = existsSync(FOLDER);

export function footage(file: string): {
  path: string;
  request: AnalysisRequest;
  durationSec: number;
  expect: Record<string, any>;
} {
  const labels = JSON.parse(readFileSync(join(FOLDER, 'labels.json'), 'utf8'));
  const { drill, markers, rim, arc, durationSec, expect } = labels.find(
    (label: { file: string }) => label.file === file,
  );
  const marks = { markers, rim, arc: (drill === 'shootaround' && arc) || undefined };
  return { path: join(FOLDER, 'clips', file), request: { drill, marks }, durationSec, expect };
}
