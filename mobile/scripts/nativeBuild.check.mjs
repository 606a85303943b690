// What can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { appPath, expo } from './expo.mjs';
import { libraryManifests } from './libraryManifests.mjs';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIR = '.cache/native-export';
/** Text that only idb-keyval, maplibre-gl and pdf-lib contain. */
const BROWSER_LIBRARY_MARKS = ['keyval-store', 'maplibregl-canvas', 'PDFDocument'];

const HERMES_BUILD = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
}[`${process.platform}-${process.arch}`];

const read = (path) => readFileSync(appPath(path), 'utf8');
const remove = (path) => rmSync(appPath(path), { recursive: true, force: true });
const bundlePath = (platform) =>
  `${EXPORT_DIR}/${JSON.parse(read(`${EXPORT_DIR}/metadata.json`)).fileMetadata[platform].bundle}`;
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

test('both bundles export, with no browser-only library in them', () => {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  expo('export', ...platforms, '--no-bytecode', '--max-workers', '2', '--output-dir', EXPORT_DIR);
  for (const platform of PLATFORMS) {
    const bundle = read(bundlePath(platform));
    assert.ok(bundle.includes('SpaceGrotesk-Medium'));
    assert.deepEqual(
      BROWSER_LIBRARY_MARKS.filter((mark) => bundle.includes(mark)),
      [],
    );
  }
});

// It refuses syntax and regular expressions that the engine lacks.
test(
  'Hermes compiles both bundles',
  { skip: !HERMES_BUILD && 'no compiler for this machine' },
  () => {
    const compilers = dirname(
      createRequire(import.meta.url).resolve('hermes-compiler/package.json'),
    );
    for (const platform of PLATFORMS) {
      const output = appPath(`${EXPORT_DIR}/${platform}.hbc`);
      const args = ['-w', '-O0', '-emit-binary', '-out', output, appPath(bundlePath(platform))];
      execFileSync(join(compilers, 'hermesc', HERMES_BUILD, 'hermesc'), args);
      assert.ok(existsSync(output));
    }
  },
);

describe('prebuild', () => {
  const generated = PLATFORMS.filter((platform) => !existsSync(appPath(platform)));
  const packageJson = read('package.json');

  before(() => expo('prebuild', '--no-install'));
  after(() => {
    generated.forEach(remove);
    writeFileSync(appPath('package.json'), packageJson);
  });

  test('Android asks only for the permissions that the app uses, its libraries included', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const listed = matches(
      [manifest, ...libraryManifests()].join(),
      /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
    );
    const removed = matches(manifest, /\.(\w+)" tools:node="remove"/g);
    const merged = [...new Set(listed)].filter((name) => !removed.includes(name));
    assert.deepEqual(merged, [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    assert.match(manifest, /android:allowBackup="false"/);
  });

  test('iOS asks only for the local network and for location while in use, in both languages', () => {
    const plist = read('ios/Planner/Info.plist');
    for (const texts of [plist, read('ios/Planner/Supporting/es.lproj/InfoPlist.strings')]) {
      assert.deepEqual(matches(texts, /NS(\w+)UsageDescription/g), [
        'LocalNetwork',
        'LocationWhenInUse',
      ]);
    }
  });

  test('both can reach a server on the local network over plain HTTP', () => {
    assert.match(read('ios/Planner/Info.plist'), /NSAllowsLocalNetworking<\/key>\s*<true/);
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  });

  test('iOS starts with scenes, and passes on the shortcut that started it', () => {
    assert.match(read('ios/Planner/Info.plist'), /UIApplicationSceneManifest/);
    assert.match(
      read('ios/Planner/AppDelegate.swift'),
      /import ExpoQuickActions[^]*performActionFor/,
    );
  });

  test('Gradle can find the reminder library', () => {
    const [{ url }] = JSON.parse(/extraMavenRepos=(.*)/.exec(read('android/gradle.properties'))[1]);
    assert.ok(existsSync(url));
  });

  test('the launcher, shortcut, splash and notification images are in place', () => {
    const resources = 'android/app/src/main/res';
    const launcherImages = readdirSync(appPath(`${resources}/mipmap-xxhdpi`)).join();
    assert.match(launcherImages, /ic_launcher_foreground/);
    assert.match(launcherImages, /add_foreground/);
    assert.match(readdirSync(appPath(`${resources}/drawable-xxhdpi`)).join(), /splashscreen_logo/);
    assert.ok(existsSync(appPath(`${resources}/drawable-xxxhdpi/notification.png`)));
    assert.match(read('ios/Planner/Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  });
});
