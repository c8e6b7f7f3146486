import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..');

/** Reads a file that an installed package ships but may not export. */
export const packageFile = (path: string): Buffer => readFileSync(join(PROJECT_ROOT, 'node_modules', path));
