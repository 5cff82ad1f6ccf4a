import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'hitchlight-prebuild-'));

function readGeneratedFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

// Prebuild only writes source files from Expo's template, so it needs no platform SDK.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [path.resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test('Android backup is off', () => {
  expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

test('Android device transfer excludes the app’s files', () => {
  expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  expect(readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="file" path="\." \/>/s,
  );
});

test('the Android manifest keeps only the permissions for crash reports and haptics', () => {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /android:name="([^"]+)"/.exec(tag)[1]);
  expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('iOS has no entitlements', () => {
  expect(readGeneratedFile('ios/Hitchlight/Hitchlight.entitlements')).not.toContain('<key>');
});

test('iOS excludes the store from backup before React Native starts', () => {
  expect(readGeneratedFile('ios/Hitchlight/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*"mmkv".*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
  );
});

test('iOS has no app group, which would move the store', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).not.toContain('AppGroupIdentifier');
});

test('iOS uses the scene life cycle', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).toContain('UIApplicationSceneManifest');
});

test('iOS declares no non-exempt encryption', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).toMatch(
    /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/,
  );
});
