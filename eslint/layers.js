const inSource = (...folders) => folders.map((folder) => `./src/${folder}`);
const ANALYSIS_INSIDES = inSource('analysis/drills', 'analysis/frames', 'analysis/page', 'analysis/tracking', 'analysis/vision');

/** Each folder, and what it may not import. docs/architecture.md has the table. */
const FORBIDDEN = {
  components: [...inSource('app'), ...ANALYSIS_INSIDES],
  context: inSource('app'),
  services: [...inSource('app', 'components', 'context'), ...ANALYSIS_INSIDES],
  db: inSource('app', 'components', 'context', 'services'),
  analysis: inSource('app', 'components', 'context', 'services', 'db'),
  utils: inSource('app', 'components', 'context', 'services', 'db'),
  constants: inSource('app', 'components', 'context', 'services', 'db', 'analysis'),
  lib: inSource('app', 'components', 'context', 'services', 'db', 'analysis'),
};

const zones = [
  ...Object.entries(FORBIDDEN).map(([folder, from]) => ({ target: `./src/${folder}`, from })),
  { target: './src', from: ['./tests', './scripts', './server'] },
];

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/analysis/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
];
