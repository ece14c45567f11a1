import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_ENV, ROOT } from '../../scripts/run.js';

// What a phone build starts from. Generating it needs no SDK.
let folder: string;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'gtd-native-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    await cp(join(ROOT, 'mobile', name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  const expo = join(ROOT, 'node_modules/expo');
  const command = [join(expo, 'bin/cli'), 'prebuild', '--no-install'];
  await promisify(execFile)(
    process.execPath,
    [...command, '--template', join(expo, 'template.tgz')],
    {
      cwd: folder,
      env: { ...process.env, ...EXPO_ENV, CI: '1' },
    },
  );
}, 180_000);
afterAll(() => rm(folder, { recursive: true }));

const read = (path: string) => readFile(join(folder, path), 'utf8');

test('iOS starts through a scene, may sync in the background, and needs no push entitlement', async () => {
  const info = await read('ios/GTDOrganizer/Info.plist');
  expect(info).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  expect(await read('ios/GTDOrganizer/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
  expect(info).toMatch(/UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
  expect(info).toContain('com.expo.modules.backgroundtask.processing');
  expect(await read('ios/GTDOrganizer/GTDOrganizer.entitlements')).not.toContain('aps-environment');
});

test("Android trusts its owner's authorities, and allows plain http to debug builds alone", async () => {
  expect(await read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  for (const [variant, cleartext] of [
    ['main', false],
    ['debug', true],
  ]) {
    const trust = await read(`android/app/src/${variant}/res/xml/network_security_config.xml`);
    expect(trust).toMatch(/src="system"[^]*src="user"/);
    expect(trust).toContain(`cleartextTrafficPermitted="${cleartext}"`);
  }
});

test('Android asks for exact alarms in the way that Google Play allows', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  expect(manifest).not.toContain('USE_EXACT_ALARM');
});

test("an Android release is signed with the builder's key, and has room for a large account", async () => {
  const signers = (await read('android/app/build.gradle')).match(/signingConfig\b.*/g);
  expect(signers?.at(-1)).toBe('signingConfig = signingConfigs.release');
  expect(await read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
});
