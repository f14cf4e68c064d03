import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'toolroll-prebuild-'));

const readOutput = (relativePath: string) =>
  readFileSync(path.join(outputDirectory, relativePath), 'utf8');

function runExpo(...commandArguments: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: outputDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listPermissions(manifest: string, isRemoved: boolean) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

function readLibraryManifests() {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  return readdirSync(modulesDirectory)
    .flatMap((name) =>
      name.startsWith('@')
        ? readdirSync(path.join(modulesDirectory, name)).map((child) => `${name}/${child}`)
        : name,
    )
    .map((name) => path.join(modulesDirectory, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo('prebuild', '--no-install');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Android release removes every permission that the template or a library declares', () => {
  const appManifests = ['main', 'release'].map((sourceSet) =>
    readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
  const removed = appManifests.flatMap((manifest) => listPermissions(manifest, true));
  const declared = [...appManifests, ...readLibraryManifests()].flatMap((manifest) =>
    listPermissions(manifest, false),
  );

  expect(declared).toContain('android.permission.VIBRATE');
  expect(declared.filter((name) => !removed.includes(name))).toEqual([]);
});

test('an Android debug build keeps INTERNET, to reach Metro', () => {
  expect(listPermissions(readOutput('android/app/src/main/AndroidManifest.xml'), false)).toEqual([
    'android.permission.INTERNET',
  ]);
});

test('Android cloud backup is disabled', () => {
  expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:allowBackup="false"',
  );
});

test('iOS excludes the database directory from iCloud Backup at launch', () => {
  expect(readOutput('ios/Toolroll/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
  );
});

test('iOS declares no usage description, so it can request no permission', () => {
  expect(readOutput('ios/Toolroll/Info.plist')).not.toMatch(/UsageDescription/);
});

test('right-to-left mirroring is disabled', () => {
  expect(readOutput('android/app/src/main/res/values/strings.xml')).toMatch(
    /ExpoLocalization_supportsRTL[^>]*>false/,
  );
});

test('the resolved configuration has the app’s identity and no over-the-air updates', () => {
  expect(JSON.parse(runExpo('config', '--json'))).toMatchObject({
    name: 'Toolroll',
    scheme: 'toolroll',
    updates: { enabled: false },
    ios: { bundleIdentifier: 'app.toolroll' },
    android: { package: 'app.toolroll' },
  });
});
