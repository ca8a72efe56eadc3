import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveAvatar } from '../contract/rewards';
import { ACCESSORIES, toggleAccessory } from './accessories';
import { paletteFor } from './palettes';
import { fillPatch, paintLine } from './pixels';
import { startingAvatar } from './starting-avatar';

const BLANK = '0'.repeat(256);
const cell = fc.record({ x: fc.integer({ min: 0, max: 15 }), y: fc.integer({ min: 0, max: 15 }) });
const painted = (pixels) => pixels.replaceAll('0', '').length;

test('the Santa hat is the first unlock, at 100 XP, and each later one needs more', () => {
  expect(ACCESSORIES[0]).toMatchObject({ id: 'santa_hat', kind: 'hat', order: 1, xpRequired: 100 });
  const needs = ACCESSORIES.map(({ xpRequired }) => xpRequired);
  expect(needs).toEqual([...new Set(needs)].sort((a, b) => a - b));
});

test('a hat replaces a hat and leaves the shades; choosing it again takes it off', () => {
  const crown = ACCESSORIES.find(({ id }) => id === 'crown');
  expect(toggleAccessory(['santa_hat', 'shades'], crown)).toEqual(['shades', 'crown']);
  expect(toggleAccessory(['shades', 'crown'], crown)).toEqual(['shades']);
});

test('each colour pack is 16 different colours of its own', () => {
  const packs = ACCESSORIES.filter(({ kind }) => kind === 'colour').map(({ id }) => [id]);
  const palettes = [[], ...packs].map(paletteFor);
  expect(palettes.map((palette) => new Set(palette).size)).toEqual([16, 16, 16, 16]);
  expect(new Set(palettes).size).toBe(4);
});

test('starting avatars are valid, repeatable and varied', () => {
  const faces = Array.from({ length: 100 }, (_, index) => startingAvatar(`seed${index * 7919}`));
  for (const pixels of faces) expect(saveAvatar.body.safeParse({ pixels }).success).toBe(true);
  expect(new Set(faces).size).toBeGreaterThan(85);
  expect(startingAvatar('seed0')).toBe(faces[0]);
});

test('a line joins its ends without a gap', () => {
  fc.assert(
    fc.property(cell, cell, (from, to) => {
      const pixels = paintLine(BLANK, from, to, 'a');
      expect(pixels[from.y * 16 + from.x] + pixels[to.y * 16 + to.x]).toBe('aa');
      expect(painted(pixels)).toBe(1 + Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y)));
    }),
    { seed: 1 },
  );
});

test('a line dragged off the edge does not wrap into the next row', () => {
  expect(paintLine(BLANK, { x: 14, y: 0 }, { x: 30, y: 0 }, '1')).toBe(
    '11'.padStart(16, '0').padEnd(256, '0'),
  );
});

test('a fill stops at a diagonal line', () => {
  const split = paintLine(BLANK, { x: 0, y: 0 }, { x: 15, y: 15 }, '1');
  expect(painted(fillPatch(split, { x: 15, y: 0 }, '2'))).toBe(16 + 120);
  expect(fillPatch(split, { x: 15, y: 0 }, '0')).toBe(split);
});
