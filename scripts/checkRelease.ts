// Prints each platform's size in an `expo export` folder, and fails if test or development code is in it.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sum } from 'd3-array';
import { PROJECT_ROOT } from './packageFile';

/** Text that survives minifying, from each piece of code that a release must not hold. */
const MARKERS = {
  'tests/standIns/settings.ts': 'standIns',
  'tests/standIns/fixedSubject.ts': 'standIn.profile',
  'src/features/settings/components/PhoneCheckRow.tsx': 'Check this phone',
};

const folder = process.argv[2];
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));

const filesUnder = (path: string): string[] =>
  readdirSync(join(folder, path), { recursive: true, encoding: 'utf8' })
    .map((name) => join(folder, path, name))
    .filter((file) => statSync(file).isFile());

const megabytes = (files: string[]): string =>
  `${(sum(new Set(files), (file) => statSync(file).size) / 1e6).toFixed(1)} MB`;

/** Phones' assets are listed in the metadata; the web's keep their paths, in subfolders. */
const assetsOf = (platform: string): string[] =>
  platform === 'web'
    ? ['assets/src', 'assets/node_modules'].flatMap(filesUnder)
    : fileMetadata[platform].assets.map(({ path }: { path: string }) => join(folder, path));

for (const platform of ['ios', 'android', 'web']) {
  const scripts = filesUnder(`_expo/static/js/${platform}`);
  console.log(`${platform}: ${megabytes(scripts)} of JavaScript, ${megabytes(assetsOf(platform))} of assets`);
  const code = scripts.map((file) => readFileSync(file, 'utf8')).join('\n');
  for (const [source, marker] of Object.entries(MARKERS)) {
    if (!readFileSync(join(PROJECT_ROOT, source), 'utf8').includes(marker)) {
      throw new Error(`${source} no longer holds "${marker}". Choose another marker.`);
    }
    if (code.includes(marker)) throw new Error(`The ${platform} release holds ${source}.`);
  }
}
