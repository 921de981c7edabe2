import { existsSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@locales/i18n';
import { fonts } from '@theme/typography';

import { version } from '../../package.json';

const readText = (path: string) => readFileSync(path, 'utf8');
const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);

const permissionsSource = readText('src/services/device/native/permissions.ts');

describe('the Android project', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  test('declares exactly the permissions that the code needs', () => {
    const requested = new Set(findAll(permissionsSource, /PERMISSIONS\.ANDROID\.(\w+)/g));
    const expected = [...requested, 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'];
    expect(findAll(manifest, /android\.permission\.(\w+)" \/>/g).sort()).toEqual(expected.sort());
  });

  test.each(['scheme="swath"', 'host="invite"', 'host="reset"'])(
    'accepts links with %s',
    attribute => {
      expect(manifest).toContain(`<data android:${attribute} />`);
    },
  );

  test('can query the intent that the code sends', () => {
    const source = readText('src/services/device/native/launcher.ts');
    const [action] = findAll(source, /sendIntent\('([\w.]+)'/g);
    expect(/<queries>.*<\/queries>/s.exec(manifest)?.[0]).toContain(`android:name="${action}"`);
  });

  test('disables backup, which cannot restore the keystore', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('has the notification icon that the code names', () => {
    const source = readText('src/services/device/native/notifications.ts');
    const [iconName] = findAll(source, /smallIcon: '(\w+)'/g);
    expect(existsSync(`android/app/src/main/res/drawable/${iconName}.xml`)).toBe(true);
  });

  test('signs a release with its own key', () => {
    const buildScript = readText('android/app/build.gradle');
    expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  });
});

describe('the iOS project', () => {
  const infoPlist = readText('ios/Swath/Info.plist');
  const project = readText('ios/Swath.xcodeproj/project.pbxproj');
  const handlers = findAll(
    /setup_permissions\((.*)\)/.exec(readText('ios/Podfile'))![1]!,
    /'(\w+)'/g,
  );
  const purposeKeys = findAll(permissionsSource, /PURPOSE_KEY = '(\w+)'/g);
  const usageKeys = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    ...purposeKeys,
  ];

  test.each([
    ['PERMISSIONS.IOS.CAMERA', 'Camera'],
    ['PERMISSIONS.IOS.LOCATION_WHEN_IN_USE', 'LocationWhenInUse'],
    ['requestLocationAccuracy(', 'LocationAccuracy'],
    ['requestNotifications(', 'Notifications'],
  ])('backs %s with the %s handler', (call, handler) => {
    expect(permissionsSource).toContain(call);
    expect(handlers).toContain(handler);
  });

  test.each(usageKeys)('has a usage text for %s', key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s+<string>Swath `));
  });

  test.each(LANGUAGES)('has every usage text in %s', language => {
    const strings = readText(`ios/Swath/${language}.lproj/InfoPlist.strings`);
    expect(findAll(strings, /^"(\w+)" = ".+";$/gm)).toEqual(expect.arrayContaining(usageKeys));
  });

  test('has no background mode or always-on location', () => {
    expect(infoPlist).not.toMatch(/UIBackgroundModes|NSLocationAlways/);
  });

  test('accepts swath:// links', () => {
    expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s+<array>\s+<string>swath</);
  });

  test.each(Object.values(fonts))('bundles the font %s', font => {
    expect(existsSync(`src/assets/fonts/${font}.ttf`)).toBe(true);
    expect(project).toContain(`${font}.ttf in Resources */,`);
    expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
  });

  test("has package.json's version", () => {
    expect(findAll(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
  });
});
