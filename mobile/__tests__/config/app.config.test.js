// Tests the native configuration that the Expo CLI derives from app.config.js and its plugins.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import easConfig from '../../eas.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const RELEASE_PROFILES = Object.keys(easConfig.build).filter((profile) => profile !== 'development');

function introspectConfig(settings) {
  const parameters = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const config = JSON.parse(execFileSync(process.execPath, parameters, { cwd: PROJECT_DIRECTORY, env, stdio: 'pipe' }));
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest, gradle: android.gradleProperties };
}

function getMapsKey(manifest) {
  const entries = manifest.application[0]['meta-data'].map((entry) => entry.$);
  return entries.find((entry) => entry['android:name'] === 'com.google.android.geo.API_KEY')?.['android:value'];
}

describe('without build settings', () => {
  let build;
  beforeAll(() => {
    build = introspectConfig({});
  });

  test('uses the default application id and the deep-link scheme', () => {
    expect(build.config).toMatchObject({
      scheme: 'cellhaul',
      ios: { bundleIdentifier: 'com.cellhaul.app' },
      android: { package: 'com.cellhaul.app' },
    });
  });

  test('declares only the iOS permissions in use, each with its own text', () => {
    const descriptions = Object.entries(build.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Cellhaul /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Cellhaul /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Cellhaul /),
    });
  });

  test('declares only the Android permissions in use', () => {
    const permissions = build.manifest['uses-permission']
      .filter((entry) => entry.$['tools:node'] !== 'remove')
      .map((entry) => entry.$['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('raises the AsyncStorage limit to 100 MB', () => {
    expect(build.gradle).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' });
  });

  test('tells the app that there is no Android maps key', () => {
    expect(getMapsKey(build.manifest)).toBeUndefined();
    expect(build.config.extra.hasAndroidMapsKey).toBe(false);
  });
});

describe('with production build settings', () => {
  let build;
  beforeAll(() => {
    build = introspectConfig({
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://cellhaul.test',
      APPLICATION_ID: 'com.example.tracker',
      ANDROID_MAPS_API_KEY: 'test-key',
    });
  });

  test('uses APPLICATION_ID on both platforms', () => {
    expect(build.config.ios.bundleIdentifier).toBe('com.example.tracker');
    expect(build.config.android.package).toBe('com.example.tracker');
  });

  test('writes ANDROID_MAPS_API_KEY to the manifest and tells the app', () => {
    expect(getMapsKey(build.manifest)).toBe('test-key');
    expect(build.config.extra.hasAndroidMapsKey).toBe(true);
  });
});

test.each(RELEASE_PROFILES)('the %s profile fails for an http:// address', (profile) => {
  const settings = { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: 'http://cellhaul.test' };

  expect(() => introspectConfig(settings)).toThrow('EXPO_PUBLIC_API_URL must use https://');
});

test('the development profile needs no address', () => {
  expect(introspectConfig({ EAS_BUILD_PROFILE: 'development' }).config.name).toBe('Cellhaul');
});
