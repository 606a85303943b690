// What can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';

import { appPath, expo } from './expo.mjs';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIR = '.cache/native-export';
/** Text that only idb-keyval, maplibre-gl and pdf-lib contain. */
const BROWSER_LIBRARY_MARKS = ['keyval-store', 'maplibregl-canvas', 'PDFDocument'];

const read = (path) => readFileSync(appPath(path), 'utf8');
const remove = (path) => rmSync(appPath(path), { recursive: true, force: true });
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

test('both bundles export, with no browser-only library in them', () => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes' compiler has no build for Linux on Arm.
  expo('export', ...platforms, '--no-bytecode', '--max-workers', '2', '--output-dir', EXPORT_DIR);
  const { fileMetadata } = JSON.parse(read(`${EXPORT_DIR}/metadata.json`));
  for (const platform of PLATFORMS) {
    const bundle = read(`${EXPORT_DIR}/${fileMetadata[platform].bundle}`);
    assert.ok(bundle.includes('SpaceGrotesk-Medium'));
    assert.deepEqual(
      BROWSER_LIBRARY_MARKS.filter((mark) => bundle.includes(mark)),
      [],
    );
  }
});

describe('prebuild', () => {
  const generated = PLATFORMS.filter((platform) => !existsSync(appPath(platform)));
  const packageJson = read('package.json');

  before(() => expo('prebuild', '--no-install'));
  after(() => {
    generated.forEach(remove);
    writeFileSync(appPath('package.json'), packageJson);
  });

  test('Android asks only for the permissions that the app uses', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const asked = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g;
    assert.deepEqual(matches(manifest, asked), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    assert.match(manifest, /android:allowBackup="false"/);
  });

  test('iOS asks only for location while in use, in both languages', () => {
    const plist = read('ios/Planner/Info.plist');
    assert.deepEqual(matches(plist, /<key>NS(\w+)UsageDescription</g), ['LocationWhenInUse']);
    assert.match(read('ios/Planner/Supporting/es.lproj/InfoPlist.strings'), /LocationWhenInUse/);
    assert.match(plist, /UIApplicationSceneManifest/);
  });

  test('Gradle can find the reminder library', () => {
    const [{ url }] = JSON.parse(/extraMavenRepos=(.*)/.exec(read('android/gradle.properties'))[1]);
    assert.ok(existsSync(url));
  });

  test('the launcher, shortcut and splash images are in place', () => {
    const resources = 'android/app/src/main/res';
    const launcherImages = readdirSync(appPath(`${resources}/mipmap-xxhdpi`)).join();
    assert.match(launcherImages, /ic_launcher_foreground/);
    assert.match(launcherImages, /add_foreground/);
    assert.match(readdirSync(appPath(`${resources}/drawable-xxhdpi`)).join(), /splashscreen_logo/);
    assert.match(read('ios/Planner/Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  });
});
