// Installs, then measures, in one process: a second Node, or tsx's own command, adds a quarter to a short run.
import { createRequire } from 'node:module';
import './install.mjs';

const require = createRequire(import.meta.url);
require('tsx/cjs');
require('./analysis/measure.ts');
