import { mkdir, mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { crowd, dotFinder, pan, photograph, plain } from '../testing/painted-room';
import { countPath } from './count-path';
import { listPictures, readPicture } from './pictures';

let folder;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'pictures-'));
});
afterEach(() => rm(folder, { recursive: true }));

const room = photograph({ people: [] }, 0);
const image = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 3 } });
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'grey' } });
const run = async (...input) => dotFinder()(...input);

async function save(name, picture) {
  await picture.toFile(join(folder, name));
  return join(folder, name);
}

test.each([
  [
    'a phone JPEG stored on its side',
    'a.JPG',
    (p) => p.rotate(270).withMetadata({ orientation: 6 }),
  ],
  ['a greyscale PNG', 'a.png', (p) => p.toColourspace('b-w')],
  ['a greyscale PNG with alpha', 'a.png', (p) => p.ensureAlpha().toColourspace('b-w')],
  ['a PNG with alpha', 'a.png', (p) => p.ensureAlpha()],
  ['a 16-bit PNG', 'a.png', (p) => p.toColourspace('rgb16')],
  ['a CMYK JPEG', 'a.jpg', (p) => p.withIccProfile('cmyk').toColourspace('cmyk')],
  ['a WebP', 'a.webp', (p) => p],
  ['a PNG named as a JPEG', 'a.jpg', (p) => p.png()],
])('%s reads as upright RGB', async (_, name, encode) => {
  const { data, ...shape } = await readPicture(await save(name, encode(image(room))));
  expect(shape).toEqual({ width: room.width, height: room.height, format: 'RGB' });
  expect(data).toHaveLength(room.data.length);
  const error = room.data.reduce((sum, value, i) => sum + Math.abs(value - data[i]), 0);
  // Ink cannot hold every grey. A turned or inverted picture is off by over 50.
  expect(error / data.length).toBeLessThan(20);
});

test('a large photo is shrunk to what a camera gives', async () => {
  expect(await readPicture(await save('a.jpg', blank(4000, 3000)))).toMatchObject({
    width: 1280,
    height: 960,
  });
});

test('a folder lists its pictures in natural order, and leaves out what is not one', async () => {
  const names = ['f10.jpg', 'f2.PNG', 'F1.jpeg', 'notes.txt', '.DS_Store', '._f2.PNG', 'Thumbs.db'];
  await Promise.all(names.map((name) => writeFile(join(folder, name), '')));
  await mkdir(join(folder, 'old.jpg'));
  expect((await listPictures(folder)).map((path) => basename(path))).toEqual([
    'F1.jpeg',
    'f2.PNG',
    'f10.jpg',
  ]);
});

test.each([
  ['not_found', 'a missing file', async () => {}],
  ['not_a_picture', 'an empty file', (path) => writeFile(path, '')],
  ['not_a_picture', 'text', (path) => writeFile(path, 'hello')],
  [
    'not_a_picture',
    'half a JPEG',
    async (path) => {
      await image(room).toFile(path);
      await truncate(path, Math.floor((await readFile(path)).length / 2));
    },
  ],
  ['too_small', 'an icon', (path) => blank(32, 32).toFile(path)],
  ['too_wide', 'a panorama', (path) => blank(2000, 200).toFile(path)],
  ['too_large', 'a huge file', (path) => writeFile(path, '').then(() => truncate(path, 101e6))],
  [
    'too_large',
    'a huge canvas',
    (path) =>
      writeFile(path, '<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>'),
  ],
  ['no_pictures', 'an empty folder', (path) => mkdir(path)],
])('%s is the refusal of %s, and names it', async (code, _, make) => {
  const path = join(folder, 'it.jpg');
  await make(path);
  await expect(countPath(path, run)).rejects.toMatchObject({
    code,
    message: expect.stringContaining(path),
  });
});

test('a folder is one sweep, and a dark frame in it is named and left out', async () => {
  const hall = { people: crowd(18, 0, 3) };
  await Promise.all(pan(0, 2, 0.2).map((at, i) => save(`${i}.png`, image(photograph(hall, at)))));
  const dark = await save('4b.png', image(plain(0, 0, 0)));
  expect(await countPath(folder, run)).toMatchObject({ estimate: { count: 18 }, doubtful: [dark] });
});
