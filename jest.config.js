const UNCOMPILED_PACKAGES = [
  '(@dr.pogodin/|@kingstinct/|@shopify/)?react-native',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@?expo',
  'd3-',
  'internmap',
  'its-fine',
  'nativewind',
  'react-error-boundary',
  'sonner-native',
  'standard-navigation',
  '@shopify/flash-list',
  'victory-native',
];

/** These draw the whole app, which is compiled anew for each platform. */
const WHOLE_APP_TESTS = ['<rootDir>/src/app/', '<rootDir>/tests/native/'];

const project = (platform, testPathIgnorePatterns = []) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['**/*.native.test.ts?(x)'],
  testPathIgnorePatterns,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  transform: { '\\.wav$': 'jest-expo/src/preset/assetFileTransformer.js', '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/native/builtByMetro.js',
    '^@/assets/generated/': '<rootDir>/tests/native/builtByMetro.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src/index.ts',
    '^react-native-gesture-handler/(Reanimated.*)$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
  },
});

module.exports = {
  projects: [project('ios'), project('android', process.env.TEST_DEPTH === 'full' ? [] : WHOLE_APP_TESTS)],
  testTimeout: 600_000,
};
