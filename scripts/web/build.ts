import { execFileSync } from 'node:child_process';
import { TEST_BUILD_FOLDER } from '../../tests/browser/support/addresses';

// With --test, the build has the stand-ins and is not minified.
const forTests = process.argv.includes('--test');
const options = forTests ? ['--output-dir', TEST_BUILD_FOLDER, '--no-minify'] : ['--output-dir', 'dist/web'];

execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', '--platform', 'web', ...options], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', STAND_INS: forTests ? '1' : '' },
});
