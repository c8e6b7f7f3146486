// Installs, then measures, in one process: a second Node, or tsx's own command, adds a quarter to a short run.
import './install.mjs';

const tsx = await import('tsx/cjs/api');
tsx.require('./analysis/measure.ts', import.meta.url);
