const path = require('node:path');

/** What the test build swaps, from the project's root to this folder. */
const STAND_INS = {
  'src/services/analyser/analyse.ts': 'analyse.ts',
  'src/db/openDatabase.ts': 'openDatabase.ts',
  'src/services/account/index.ts': 'account.ts',
  'src/services/health/store.ts': 'healthStore.ts',
};

const root = path.join(__dirname, '../..');
const swaps = new Map(
  Object.entries(STAND_INS).map(([real, standIn]) => [path.join(root, real), path.join(__dirname, standIn)]),
);

/** A Metro resolver. Stand-ins themselves get the real modules, so that they can wrap them. */
module.exports = (context, moduleName, platform) => {
  const resolved = context.resolveRequest(context, moduleName, platform);
  const standIn = swaps.get(resolved.filePath);
  return standIn && !context.originModulePath.startsWith(__dirname)
    ? { ...resolved, filePath: standIn }
    : resolved;
};
