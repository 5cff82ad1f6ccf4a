import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { HOME_URL, WIDGET_NAMES } from '@/services/widget/homeWidget';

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

test.each(['Hitchlight', 'ExpoWidgetsTarget'])(
  'the only entitlement of %s is the app group',
  (target) => {
    const entitlements = readGeneratedFile(`ios/${target}/${target}.entitlements`);
    expect(entitlements.match(/(?<=<(key|string)>)[^<]+/g)).toEqual([
      'com.apple.security.application-groups',
      'group.app.hitchlight',
    ]);
  },
);

test('iOS excludes the store from backup before React Native starts', () => {
  expect(readGeneratedFile('ios/Hitchlight/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*"mmkv".*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
  );
});

test('iOS does not name the app group to MMKV, which would move the store', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).not.toContain('<key>AppGroup');
});

test('iOS uses the scene life cycle', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).toContain('UIApplicationSceneManifest');
});

test('iOS declares no non-exempt encryption', () => {
  expect(readGeneratedFile('ios/Hitchlight/Info.plist')).toMatch(
    /ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/,
  );
});

describe('the iOS widget', () => {
  test('has the kind that the adapter updates, in small and medium', () => {
    expect(readGeneratedFile(`ios/ExpoWidgetsTarget/${WIDGET_NAMES.ios}.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
  });

  test('is a target of the Xcode project', () => {
    expect(readGeneratedFile('ios/Hitchlight.xcodeproj/project.pbxproj')).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "app.hitchlight.widget"',
    );
  });

  test.each(['Hitchlight', 'ExpoWidgetsTarget'])(
    'finds the app group in the Info.plist of %s',
    (target) => {
      const source = fs.readFileSync('node_modules/expo-widgets/ios/WidgetsStorage.swift', 'utf8');
      const [, key] = /forInfoDictionaryKey: "(\w+)"/.exec(source);
      expect(readGeneratedFile(`ios/${target}/Info.plist`).replace(/\s/g, '')).toContain(
        `<key>${key}</key><string>group.app.hitchlight</string>`,
      );
    },
  );

  test('has its plan excluded from backup', () => {
    expect(readGeneratedFile('ios/Hitchlight/AppDelegate.swift')).toMatch(
      /"ExpoWidgetsAppGroupIdentifier".*"Library\/Preferences".*setResourceValues/s,
    );
  });
});

describe.each(WIDGET_NAMES.android)('the Android widget %s', (name) => {
  const resourceName = name.toLowerCase();

  test('has a receiver that is not exported', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      `<receiver android:name=".widget.${name}" android:exported="false"`,
    );
  });

  test('has a class that extends the library’s provider', () => {
    expect(
      readGeneratedFile(`android/app/src/main/java/app/hitchlight/widget/${name}.java`),
    ).toContain(`class ${name} extends RNWidgetProvider`);
  });

  test('refreshes every 30 minutes', () => {
    expect(
      readGeneratedFile(`android/app/src/main/res/xml/widgetprovider_${resourceName}.xml`),
    ).toContain('android:updatePeriodMillis="1800000"');
  });

  test('has a picture for the widget picker', () => {
    expect(
      readGeneratedFile(`android/app/src/main/res/drawable/${resourceName}_preview.png`),
    ).toMatch(/^.PNG/);
  });
});

describe('the scheme of the widget’s URL', () => {
  const [scheme] = HOME_URL.split(':');

  test('is registered on Android', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      `android:scheme="${scheme}"`,
    );
  });

  test('is registered on iOS', () => {
    expect(readGeneratedFile('ios/Hitchlight/Info.plist').replace(/\s/g, '')).toContain(
      `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`,
    );
  });
});

// Its Android side is an unused stub that would add Jetpack Glance to the app.
test.each([
  ['apple', true],
  ['android', false],
])('whether expo-widgets is linked on %s is %s', (platform, expected) => {
  const output = execFileSync(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
  expect(packageNames.includes('expo-widgets')).toBe(expected);
});
