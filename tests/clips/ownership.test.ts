import { Linter } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';
import ownership from '../../eslint/clipOwnership';

const config = [{ files: ['**/*.ts'], languageOptions: { parser: tseslint.parser } }, ...ownership];
const complaints = (folder: string, code: string) =>
  new Linter().verify(code, config, `src/${folder}/a.ts`).map(({ ruleId }) => ruleId);

test.each([
  ['app', "import { File } from 'expo-file-system'"],
  ['app', "export * from 'expo-file-system/legacy'"],
  ['app', "await import('expo-video-thumbnails')"],
  ['app', "require('@dr.pogodin/react-native-fs')"],
  ['app', "import { deviceFiles } from '@/services/clips/deviceFiles'"],
  ['features/clips/components', "import { sweepFolder } from '../store/sweepFolder'"],
  ['features/record/flow', "import { File } from 'expo-file-system'"],
  ['app', "import { CameraView } from 'expo-camera'"],
  ['app', 'navigator.storage.getDirectory()'],
  ['app', 'new MediaRecorder(stream)'],
  ['services/camera', "import { File } from 'expo-file-system'"],
  ['services/clips', "import { shareAsync } from 'expo-sharing'"],
  ['services/backup', "import { shareAsync } from 'expo-sharing'"],
  ['features/backup/hooks', "import { File } from 'expo-file-system'"],
  ['services/analyser', "import { read, unlink } from '@dr.pogodin/react-native-fs'"],
  ['services/analyser', "import * as fs from '@dr.pogodin/react-native-fs'"],
  ['services/analyser', "import { File } from 'expo-file-system'"],
])('%s may not: %s', (folder, code) => {
  expect(complaints(folder, code)).toEqual(['clips/one-owner']);
});

test.each([
  ['services/clips', "import { File } from 'expo-file-system'; navigator.storage.getDirectory()"],
  ['features/clips/store', "import { deviceFiles } from '@/services/clips/deviceFiles'"],
  ['services/camera', "import { CameraView } from 'expo-camera'; new MediaRecorder(stream)"],
  ['services/analyser', "import { read, stat } from '@dr.pogodin/react-native-fs'"],
])('%s may: %s', (folder, code) => {
  expect(complaints(folder, code)).toEqual([]);
});

test('the backup’s adapter may share, but may not reach the clips’ files', () => {
  const inAdapter = (code: string) => new Linter().verify(code, config, 'src/services/backup/textFiles.ts');
  expect(inAdapter("import { shareAsync } from 'expo-sharing'")).toEqual([]);
  expect(inAdapter("import { deviceFiles } from '@/services/clips/deviceFiles'")).toHaveLength(1);
  expect(inAdapter("import { copyFile } from '@dr.pogodin/react-native-fs'")).toHaveLength(1);
});
