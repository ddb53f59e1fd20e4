import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { glob } from 'tinyglobby';
import { PROJECT_DIRECTORY, runExpo } from '../support/runExpo.js';

async function introspectReleaseConfig(apiUrl) {
  const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  return JSON.parse(
    await runExpo('mobile', ['config', '--type', 'introspect', '--json'], environment),
  );
}

/** Lists the permissions that Gradle merges in from the manifests of the installed packages. */
async function listLibraryPermissions() {
  const manifestPaths = await glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
    cwd: PROJECT_DIRECTORY,
    absolute: true,
  });
  const manifests = await Promise.all(manifestPaths.map((path) => readFile(path, 'utf8')));
  const matches = manifests.join('').matchAll(/<uses-permission\s+android:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

const config = await introspectReleaseConfig('https://api.majung.test');
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const applicationAttributes = manifest.application[0].$;
const reasonKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('Android gets only the permissions that the app uses', async () => {
  const permissions = new Set(await listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  assert.deepEqual([...permissions].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS gets only the permissions that the app uses', () => {
  assert.deepEqual(reasonKeys.toSorted(), [
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each iOS permission has a Korean and an English reason', () => {
  for (const key of reasonKeys) {
    assert.match(config.locales.ko.ios[key], /요\.$/, key);
    assert.equal(infoPlist[key], config.locales.en.ios[key], key);
  }
});

test('iOS gets no entitlement, for push or anything else', () => {
  assert.deepEqual(entitlements, {});
});

test('iOS gets no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('Android backup is off', () => {
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
});

test("Android's device transfer follows the app's exclusion rules", () => {
  assert.equal(applicationAttributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('Android refuses cleartext traffic', () => {
  assert.equal(applicationAttributes['android:usesCleartextTraffic'], 'false');
});

test('iOS refuses cleartext traffic beyond the local network', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('a release build with an http API URL fails and names the setting', async () => {
  await assert.rejects(introspectReleaseConfig('http://api.majung.test'), /EXPO_PUBLIC_API_URL/);
});
