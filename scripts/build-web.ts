// Exports the web app to apps/mobile/dist, unless that was built from the same files.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildWebCounter } from './build-web-counter';
import { tuneWebBuild } from './tune-web-build';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const APP = join(ROOT, 'apps/mobile');
const DIST = join(APP, 'dist');
const BASE_URL = '/app';
const STAMP = '.inputs-hash';

const INPUTS = [
  'apps/mobile/app.config.ts',
  'apps/mobile/metro.config.js',
  'apps/mobile/assets',
  'apps/mobile/public',
  'apps/mobile/src',
  'packages/core/src',
  'packages/counter/src',
  'packages/venues/src/geography',
  'package-lock.json',
  'scripts/build-web.ts',
  'scripts/build-web-counter.ts',
  'scripts/tune-web-build.ts',
];
const TEST_ONLY = /\.test\.tsx?$|[\\/]testing$/;

function filesAt(path: string): string[] {
  if (TEST_ONLY.test(path) || !fs.existsSync(path)) return [];
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs.readdirSync(path).flatMap((name) => filesAt(join(path, name)));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap((input) => filesAt(join(ROOT, input)))) {
    hash.update(`${relative(ROOT, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function isBuiltFrom(hash: string): boolean {
  const stamp = join(DIST, STAMP);
  return fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === hash;
}

function exportTo(folder: string): boolean {
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  const { status, stdout } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: APP,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        WEB_BASE_URL: BASE_URL,
        // This build talks to whichever server serves it.
        SERVER_URL: '',
      },
    },
  );
  if (status !== 0) console.error(stdout);
  return status === 0;
}

/** Builds beside `dist` and then renames, so a running server never sees half a build. */
async function build(hash: string): Promise<void> {
  console.error('Building the web app, which takes about a minute…');
  fs.mkdirSync(join(APP, '.expo'), { recursive: true });
  const scratch = fs.mkdtempSync(join(APP, '.expo', 'web-'));
  const fresh = join(scratch, 'fresh');
  if (exportTo(fresh)) {
    await buildWebCounter(APP, join(fresh, 'counter'));
    await tuneWebBuild(fresh, BASE_URL);
    fs.writeFileSync(join(fresh, STAMP), hash);
    if (fs.existsSync(DIST)) fs.renameSync(DIST, join(scratch, 'old'));
    fs.renameSync(fresh, DIST);
  } else {
    process.exitCode = 1;
  }
  fs.rmSync(scratch, { recursive: true });
}

const hash = hashInputs();
if (!isBuiltFrom(hash)) await build(hash);
