// What can be checked of the phone builds without Apple's or Google's SDK. Run it with `npm run check:native`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  APP_ENV: 'production',
  CPR_API_URL: 'https://cpr-alert.invalid',
  CPR_CRITICAL_ALERTS: '1',
};

interface ManifestNode {
  $: Record<string, string>;
}

interface ResolvedConfig {
  ios: { infoPlist: Record<string, unknown> & { UIBackgroundModes: string[] }; entitlements: Record<string, unknown> };
  android: {
    gradleProperties: { key?: string; value: string }[];
    manifest: { manifest: { 'uses-permission': ManifestNode[]; application: [{ activity: ManifestNode[] }] } };
  };
}

function run(...command: string[]): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkAndroid({ manifest: { manifest }, gradleProperties }: ResolvedConfig['android']): void {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'USE_FULL_SCREEN_INTENT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  for (const { $ } of manifest.application[0].activity) {
    assert.equal($['android:showWhenLocked'], undefined, 'The whole app would show over the lock screen');
  }
  assert.match(
    run('expo-modules-autolinking', 'resolve', '-p', 'android', '--json'),
    /LockScreenPackage.*LockScreenModule|LockScreenModule.*LockScreenPackage/
  );

  const repositories = gradleProperties.find(({ key }) => key === 'android.extraMavenRepos');
  const [{ url }] = JSON.parse(repositories?.value ?? '') as [{ url: string }];
  assert.ok(existsSync(path.resolve('android/app', url, 'app/notifee/core')), `Notifee's core is not at ${url}`);
}

function checkIos({ infoPlist, entitlements }: ResolvedConfig['ios']): void {
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['audio', 'fetch', 'location']);
  assert.deepEqual(entitlements, {
    'com.apple.developer.usernotifications.critical-alerts': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  for (const purpose of ['LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Camera', 'PhotoLibrary']) {
    assert.match(String(infoPlist[`NS${purpose}UsageDescription`]), /cardiac arrest|passport/, purpose);
  }
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
}

/** The module is linked, and the folder that it excludes is the one that MMKV uses. */
function checkBackupExclusion({ infoPlist }: ResolvedConfig['ios']): void {
  assert.match(run('expo-modules-autolinking', 'resolve', '-p', 'apple', '--json'), /BackupExclusionSubscriber/);
  assert.match(
    readFileSync('../../node_modules/react-native-mmkv/ios/HybridMMKVPlatformContext.swift', 'utf8'),
    /return \.documentDirectory[^]*appendingPathComponent\("mmkv"/,
    'MMKV no longer keeps its files in Documents/mmkv'
  );
  assert.equal(infoPlist.AppGroupIdentifier, undefined, "MMKV would keep its files in the app group's folder");
}

/** Bundling finds an import that only the web accepts. */
function checkBundles(): void {
  const folder = mkdtempSync(path.join(tmpdir(), 'cpr-alert-bundles-'));
  try {
    // Hermes's compiler does not run on every host.
    run('expo', 'export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', folder);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
    for (const platform of ['android', 'ios']) {
      const bundle = readFileSync(path.join(folder, fileMetadata[platform].bundle), 'utf8');
      assert.ok(bundle.includes('report-location'), `The ${platform} bundle lacks the location task`);
      assert.ok(bundle.includes('NotifeeApiModule'), `The ${platform} bundle lacks notifee`);
      assert.ok(!bundle.includes('maplibregl'), `The ${platform} bundle holds the web's map`);
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const resolved: ResolvedConfig = JSON.parse(run('expo', 'config', '--type', 'introspect', '--json'))._internal
  .modResults;
checkAndroid(resolved.android);
checkIos(resolved.ios);
checkBackupExclusion(resolved.ios);
console.log('Permissions, background modes, entitlements and the backup exclusion are as intended.');
checkBundles();
console.log('The Android and iOS bundles build.');
