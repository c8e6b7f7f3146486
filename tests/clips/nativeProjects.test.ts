import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const MANIFEST = 'android/src/main/AndroidManifest.xml';

const readXml = (path: string): Promise<any> => XML.readXMLAsync({ path });
const attributes = (elements: any[] = []) => elements.map((element) => element.$);

beforeAll(() => {
  for (const name of ['app.config.ts', 'config', 'package.json', 'tsconfig.json']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  for (const name of ['node_modules', 'src']) symlinkSync(resolve(name), join(copy, name), 'junction');
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 600_000);
afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  const appManifest = () => readXml(join(copy, 'android/app/src/main/AndroidManifest.xml'));

  test('asks for the camera and health reads, and for no microphone, photos or storage', async () => {
    // Gradle merges each library's manifest into the app's, less what the app's marks for removal.
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    const libraries = Object.keys(packages)
      .map((folder) => join(folder, MANIFEST))
      .filter(existsSync);
    expect(libraries).toContain(join('node_modules/expo-file-system', MANIFEST));
    const manifests = [await appManifest(), ...(await Promise.all(libraries.map(readXml)))];
    const entries = manifests.flatMap(({ manifest }) => attributes(manifest['uses-permission']));
    const names = (some: any[]) =>
      some.map((entry) => entry['android:name'].replace('android.permission.', ''));
    const removed = names(entries.filter((entry) => entry['tools:node'] === 'remove'));

    expect([...new Set(names(entries))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'CAMERA',
      // expo-screen-capture fails to load on Android 14 without it. It gives no access to any picture.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_SLEEP',
      'health.READ_STEPS',
    ]);
    expect(removed).toContain('RECORD_AUDIO');
  });

  test('keeps files and databases out of backups and device transfer', async () => {
    const [application] = attributes((await appManifest()).manifest.application);
    expect(application['android:allowBackup']).toBe('false');

    const resources = join(dirname(join('node_modules/expo-secure-store', MANIFEST)), 'res');
    const rulesNamedBy = (attribute: string) =>
      readXml(join(resources, `${application[attribute].slice(1)}.xml`));
    const modern = (await rulesNamedBy('android:dataExtractionRules'))['data-extraction-rules'];
    const legacy = (await rulesNamedBy('android:fullBackupContent'))['full-backup-content'];
    // Once a rule includes anything, all that it does not include is left out.
    for (const rules of [modern['cloud-backup'][0], modern['device-transfer'][0], legacy]) {
      expect(attributes(rules.include).map(({ domain }) => domain)).toEqual(['sharedpref']);
    }
  });

  test('runs no service, shows no pop-out video and fetches no updates', async () => {
    const [application] = (await appManifest()).manifest.application;
    expect(application.service).toBeUndefined();
    expect(attributes(application.activity)[0]['android:supportsPictureInPicture']).not.toBe('true');
    expect(attributes(application['meta-data'])).toContainEqual({
      'android:name': 'expo.modules.updates.ENABLED',
      'android:value': 'false',
    });
  });
});

describe('iOS', () => {
  function readPlist(ending: string) {
    const files = readdirSync(join(copy, 'ios'), { recursive: true }) as string[];
    return plist.parse(
      readFileSync(
        join(
          copy,
          'ios',
          files.find((file) => file.endsWith(ending))!,
        ),
        'utf8',
      ),
    );
  }

  test('can ask only for the camera and health reads', () => {
    const reasons = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSHealthShareUsageDescription']);
  });

  test('shares no files, has no iCloud container and does nothing in the background', () => {
    const info = readPlist('Info.plist');
    expect(info.UIFileSharingEnabled).toBeFalsy();
    expect(info.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
    expect(info.UIBackgroundModes ?? []).toEqual([]);
    expect(Object.keys(readPlist('.entitlements'))).toEqual(['com.apple.developer.healthkit']);
  });
});
