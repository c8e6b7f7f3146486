import { fileURLToPath } from 'node:url';

/** This file, and the bundles in dist/, all sit one folder below the package's root. */
export function packageFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
