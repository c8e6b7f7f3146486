import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

interface BuildSettings {
  appId: string;
  apiUrl: string;
  operatorContact?: string;
}

/** Expo loads `.env.local` into the environment each time that it reads the config, in Xcode and Gradle too. */
export function readSettings(env: Environment): BuildSettings {
  const given = (name: string): string | undefined => env[name]?.trim() || undefined;
  return {
    appId: given('APP_ID') ?? 'com.example.athletedrills',
    apiUrl: given('API_URL') ?? 'http://localhost:8787',
    operatorContact: given('OPERATOR_CONTACT'),
  };
}

const NOT_THIS_DEVICE = /^(?!(.+\.)?localhost\.?$|127\.[\d.]+$|0\.0\.0\.0$|\[::1?\]$)/;
const deployedBackend = z.url({ protocol: /^https$/, hostname: NOT_THIS_DEVICE });

/** The bundler reads these, but the build step that puts the settings into the app does not. */
const BUNDLER_ONLY_FILES = ['.env.production', '.env.production.local'];

/** Throws for a phone release that could not sign in, or could not tell a parent whom to contact. */
export function checkBundleSettings(
  { dev, platform }: { dev: boolean; platform?: string | null },
  env: Environment,
  projectRoot: string,
): void {
  if (dev || (platform !== 'ios' && platform !== 'android')) return;
  const { apiUrl, operatorContact } = readSettings(env);
  const problems = [
    !deployedBackend.safeParse(apiUrl).success &&
      `API_URL must be the backend's https:// address, not ${apiUrl}.`,
    !operatorContact && 'OPERATOR_CONTACT must say whom a parent can contact.',
    ...BUNDLER_ONLY_FILES.map(
      (name) => existsSync(join(projectRoot, name)) && `${name} must go, because Xcode and Gradle skip it.`,
    ),
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(
      ['A phone release needs its settings in .env.local (see docs/phone.md).', ...problems].join('\n'),
    );
  }
}

const ALWAYS_BUNDLE = `
tasks.configureEach { task ->
    if (task.name.endsWith("JsAndAssets")) task.outputs.upToDateWhen { false }
}
`;

/** Gradle embeds the settings at every build, but would skip the bundler, and its check, if no script changed. */
export function withFreshBundle(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(ALWAYS_BUNDLE)) mod.modResults.contents += ALWAYS_BUNDLE;
    return mod;
  });
}
