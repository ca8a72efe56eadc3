// All that can be checked of the phone builds without their SDKs: that both bundles export, and
// that the generated native projects ask for the permissions that we mean and no others.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const ANDROID_ASKS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'VIBRATE',
];
const ANDROID_BLOCKS = [
  'ACCESS_BACKGROUND_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'WRITE_EXTERNAL_STORAGE',
];
// The local network is the development client's; its own build step strips it from a release.
const IOS_ASKS = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Motion'];

function expo(...args: string[]): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', ...args], { cwd: APP, env, stdio: 'inherit' });
}

function checkBundles(): void {
  const output = mkdtempSync(join(tmpdir(), 'crowd-export-'));
  // The bytecode compiler ships for x86 only on Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo('export', '--platform', 'android', '--platform', 'ios', '--output-dir', output, ...bytecode);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const hasModel = fileMetadata[platform].assets.some(
      ({ ext }: { ext: string }) => ext === 'tflite',
    );
    assert(hasModel, `The ${platform} bundle lacks the counting model`);
  }
  rmSync(output, { recursive: true });
}

function checkPermissions(): void {
  const manifest = readFileSync(join(APP, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g),
  ];
  const named = (blocked: boolean): string[] =>
    permissions
      .filter(([tag]) => tag.includes('tools:node="remove"') === blocked)
      .map(([, name = '']) => name)
      .sort();
  assert.deepEqual(named(false), ANDROID_ASKS);
  assert.deepEqual(
    ANDROID_BLOCKS.filter((name) => !named(true).includes(name)),
    [],
  );

  const plist = readFileSync(join(APP, 'ios/LiveVenueCrowd/Info.plist'), 'utf8');
  const uses = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)].map(([, use]) => use);
  assert.deepEqual(uses.sort(), IOS_ASKS);
  assert.doesNotMatch(plist, /<string>location<\/string>/, 'No location in the background');

  const entitlements = join(APP, 'ios/LiveVenueCrowd/LiveVenueCrowd.entitlements');
  assert.doesNotMatch(readFileSync(entitlements, 'utf8'), /aps-environment/, 'No hosted push');
}

const madeHere = ['android', 'ios']
  .map((name) => join(APP, name))
  .filter((path) => !existsSync(path));
try {
  expo('prebuild', '--no-install');
  checkPermissions();
} finally {
  for (const folder of madeHere) rmSync(folder, { recursive: true, force: true });
}
checkBundles();
console.log('Both bundles export, and the permissions are as intended.');
