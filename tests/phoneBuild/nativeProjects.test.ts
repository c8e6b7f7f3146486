import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { purposesNeededBy } from './protectedApis';

const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const MANIFEST = 'android/src/main/AndroidManifest.xml';

const readXml = (path: string): Promise<any> => XML.readXMLAsync({ path });
const attributes = (elements: any[] = []) => elements.map((element) => element.$);

const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const iosFiles = () => readdirSync(join(copy, 'ios'), { recursive: true }) as string[];
const readIos = (ending: string) =>
  read(
    join(
      'ios',
      iosFiles().find((file) => file.endsWith(ending))!,
    ),
  );

/** As Xcode and Gradle run Node: with none of the shell's settings. */
function node(...args: string[]): string {
  const setting = /^(APP_ID|API_URL|OPERATOR_CONTACT|NODE_ENV|EXPO_NO_DOTENV)$/;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !setting.test(name)));
  return execFileSync(process.execPath, args, {
    cwd: copy,
    env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

const autolinking = (command: string, platform: string) =>
  JSON.parse(node(resolve('node_modules/expo/bin/autolinking'), command, '--platform', platform, '--json'));

beforeAll(() => {
  for (const name of ['app.config.ts', 'config', 'package.json', 'tsconfig.json']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  for (const name of ['node_modules', 'src']) symlinkSync(resolve(name), join(copy, name), 'junction');
  writeFileSync(join(copy, '.env.local'), readFileSync('.env.example', 'utf8').replace(/^# (?=\w+=)/gm, ''));
  node(resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install');
}, 600_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('the settings in .env.local reach both projects, and the config that a build embeds', () => {
  node(resolve('node_modules/expo-constants/scripts/getAppConfig.js'), copy, copy);
  expect(JSON.parse(read('app.config')).extra).toEqual({
    apiUrl: 'https://api.example.com',
    operatorContact: 'help@example.com',
  });
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.yourdomain.drills'");
  expect(readIos('project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org.yourdomain.drills/);
});

describe('Android', () => {
  const appManifest = () => readXml(join(copy, 'android/app/src/main/AndroidManifest.xml'));

  /** Gradle merges each library's manifest into the app's, less what the app's marks for removal. */
  async function mergedManifests() {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    const libraries = Object.keys(packages)
      .map((folder) => join(folder, MANIFEST))
      .filter(existsSync);
    expect(libraries).toContain(join('node_modules/expo-file-system', MANIFEST));
    return [await appManifest(), ...(await Promise.all(libraries.map(readXml)))];
  }

  test('asks for the camera and health reads, and for no microphone, photos or storage', async () => {
    const manifests = await mergedManifests();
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

  test('can see the speech engine, the share sheet and the file picker, and receives no shares', async () => {
    const actionsOf = (intents: any[] = []) =>
      intents.flatMap(({ action }) => attributes(action).map((one) => one['android:name']));
    const manifests = (await mergedManifests()).map(({ manifest }) => manifest);
    const queried = manifests.flatMap(({ queries = [] }) =>
      queries.flatMap(({ intent }) => actionsOf(intent)),
    );
    const wanted = ['TTS_SERVICE', 'SEND', 'OPEN_DOCUMENT'].map((name) => `android.intent.action.${name}`);
    expect(queried).toEqual(expect.arrayContaining(wanted));
    const received = actionsOf(manifests[0].application[0].activity[0]['intent-filter']);
    expect(received).toContain('android.intent.action.MAIN');
    expect(received.join()).not.toContain('SEND');
  });

  test('starts upright', async () => {
    const [application] = (await appManifest()).manifest.application;
    expect(attributes(application.activity)[0]['android:screenOrientation']).toBe('portrait');
  });

  test('bundles at every release build, so that the settings are always checked', () => {
    expect(read('android/app/build.gradle')).toMatch(/"JsAndAssets".*upToDateWhen \{ false \}/);
  });

  test('links nothing from ML Kit, Play Services or Firebase', () => {
    const { modules, configuration } = autolinking('resolve', 'android');
    const others = Object.values<any>(autolinking('react-native-config', 'android').dependencies);
    const projects = [
      ...modules.flatMap((module) => module.projects),
      ...others.map((other) => other.platforms.android),
    ];
    const usesGoogle = ({ sourceDir }) => {
      const script = ['build.gradle', 'build.gradle.kts']
        .map((name) => join(sourceDir, name))
        .find(existsSync)!;
      return /mlkit|com\.google\.android\.gms|firebase/.test(readFileSync(script, 'utf8'));
    };
    expect(projects.filter(usesGoogle).map(({ name }) => name)).toEqual(['expo-camera']);

    // The prebuilt library ignores the property that leaves them out.
    expect(configuration.buildFromSource).toContain('expo-camera');
    const property = 'expo.camera.barcode-scanner-enabled';
    expect(readFileSync('node_modules/expo-camera/android/build.gradle', 'utf8')).toContain(property);
    expect(read('android/gradle.properties')).toContain(`${property}=false`);
  });
});

describe('iOS', () => {
  const readPlist = (ending: string) => plist.parse(readIos(ending));

  test('starts in a scene', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readIos('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(readIos('AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('starts upright, and may turn to either side', () => {
    const info = readPlist('Info.plist');
    expect(info.EXDefaultScreenOrientationMask).toBe('UIInterfaceOrientationMaskPortrait');
    const sides = ['Portrait', 'LandscapeLeft', 'LandscapeRight'].map(
      (side) => `UIInterfaceOrientation${side}`,
    );
    expect(info.UISupportedInterfaceOrientations).toEqual(expect.arrayContaining(sides));
  });

  test('has a purpose string of its own for each protected API that is linked, and no other', () => {
    const pods = autolinking('resolve', 'apple').modules.flatMap((module) =>
      module.pods.map((pod) => pod.podspecDir),
    );
    const others = Object.values<any>(autolinking('react-native-config', 'ios').dependencies).map(
      ({ root }) => root,
    );
    const reasons = Object.entries(readPlist('Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(reasons.map(([key]) => key).sort()).toEqual(purposesNeededBy([...pods, ...others]));
    for (const [, reason] of reasons) expect(reason).not.toMatch(/PRODUCT_NAME|wants to/);
  });

  test('has no app extension', () => {
    expect(readIos('project.pbxproj').match(/productType = .*/g)).toEqual([
      'productType = "com.apple.product-type.application";',
    ]);
  });

  test('shares no files, has no iCloud container and does nothing in the background', () => {
    const info = readPlist('Info.plist');
    expect(info.UIFileSharingEnabled).toBeFalsy();
    expect(info.LSSupportsOpeningDocumentsInPlace).toBeFalsy();
    expect(info.UIBackgroundModes ?? []).toEqual([]);
    expect(Object.keys(readPlist('.entitlements'))).toEqual(['com.apple.developer.healthkit']);
  });
});
