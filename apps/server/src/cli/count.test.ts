import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildModels } from '@crowd/counter/model-build';
import { drawRoom } from '@crowd/counter/testing';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { shippedFiles } from '../shipped-files';

const folder = mkdtempSync(join(tmpdir(), 'count-'));
const at = (name) => join(folder, name);

function count(...args) {
  const main = fileURLToPath(new URL('main.ts', import.meta.url));
  const env = { ...process.env, DATA_DIR: at('data') };
  return spawnSync(process.execPath, ['--import', 'tsx', main, 'count', ...args], {
    encoding: 'utf8',
    env,
  });
}

const lines = (stdout) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const draw = (background) =>
  sharp({ create: { width: 480, height: 640, channels: 3, background } });

beforeAll(async () => {
  await buildModels(shippedFiles.models);
  const { data, width, height } = await drawRoom(4);
  const four = () => sharp(data, { raw: { width, height, channels: 3 } });
  mkdirSync(at('sweep'));
  writeFileSync(at('sweep/notes.txt'), 'not a picture');
  await Promise.all([
    four().toFile(at('four.png')),
    four().rotate(270).withMetadata({ orientation: 6 }).toFile(at('phone.JPG')),
    four().toFile(at('sweep/1.webp')),
    four().toFile(at('sweep/2.webp')),
    draw('#ddd8cc').toFile(at('wall.png')),
    draw('#000').toFile(at('dark.png')),
    draw('#a21').toFile(at('finger.png')),
  ]);
});
afterAll(() => rmSync(folder, { recursive: true }));

test('the real model counts each path on a line of its own, and opens no database', () => {
  const paths = ['four.png', 'phone.JPG', 'sweep', 'wall.png', 'dark.png', 'finger.png'].map(at);
  const { stdout, status } = count('--json', ...paths);
  const counted = (path, people) => ({
    path,
    count: people,
    low: expect.any(Number),
    high: expect.any(Number),
  });
  expect(lines(stdout)).toEqual([
    counted(paths[0], 4),
    counted(paths[1], 4),
    counted(paths[2], 4),
    counted(paths[3], 0),
    { path: paths[4], error: 'too_dark' },
    { path: paths[5], error: 'lens_covered' },
  ]);
  expect(status).toBe(0);
  expect(readdirSync(folder)).not.toContain('data');
});

test('a bad path fails the command, and the paths after it are still counted', () => {
  const { stdout, stderr, status } = count(
    '--json',
    at('gone.jpg'),
    at('sweep/notes.txt'),
    at('wall.png'),
  );
  expect(lines(stdout).map((line) => line.error ?? line.count)).toEqual([
    'not_found',
    'not_a_picture',
    0,
  ]);
  expect(stderr).toContain('gone.jpg does not exist');
  expect(status).toBe(1);
});

test('without --json the count is in words', () => {
  expect(count(at('four.png')).stdout).toMatch(/four\.png: 4 \(likely \d to \d\)\n$/);
});
