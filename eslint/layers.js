// Who may import what: docs/architecture.md has the table.

/** A feature may import only those before it, so there can be no cycle. */
const FEATURES = ['account', 'settings', 'clips', 'progress', 'logs', 'health', 'record', 'backup'];

const inSource = (...folders) => folders.map((folder) => `./src/${folder}`);
const inFeatures = (names) => inSource(...names.map((name) => `features/${name}`));
const ANALYSIS_INSIDES = inSource(
  ...['drills', 'frames', 'page', 'vision'].map((folder) => `analysis/${folder}`),
);

/** Each folder, and what it may not import. */
const FORBIDDEN = {
  app: ANALYSIS_INSIDES,
  features: [...inSource('app'), ...ANALYSIS_INSIDES],
  components: inSource('app', 'features', 'services', 'db', 'analysis'),
  services: [...inSource('app', 'features', 'components', 'db'), ...ANALYSIS_INSIDES],
  db: [...inSource('app', 'features', 'components', 'services'), ...ANALYSIS_INSIDES],
  analysis: inSource('app', 'features', 'components', 'services', 'db', 'lib/react'),
  lib: inSource('app', 'features', 'components', 'services', 'db', 'analysis'),
};

const zones = [
  ...Object.entries(FORBIDDEN).map(([folder, from]) => ({ target: `./src/${folder}`, from })),
  ...FEATURES.slice(0, -1).map((name, index) => ({
    target: inFeatures([name]),
    from: inFeatures(FEATURES.slice(index + 1)),
    message: `A feature may import only those before it: ${FEATURES.join(', ')}.`,
  })),
  { target: './src/lib/*.ts', from: './src/lib/react', message: 'The modules at the top of lib are pure.' },
  { target: './src', from: ['./tests', './scripts', './server'] },
];

const refusing = (patterns, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }],
});

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/{app,components,features}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/features/*/repositories/**'],
    rules: refusing(['drizzle-orm', 'expo-sqlite'], 'Only repositories query the database.'),
  },
  {
    files: ['src/analysis/**/*.ts', 'src/lib/*.ts'],
    rules: refusing(['react', 'react-*', 'expo', 'expo-*'], 'This code also runs outside the app.'),
  },
];
