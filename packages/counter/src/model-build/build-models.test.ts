import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { MODEL_NAMES, MODELS } from '../models';
import { loadCounter } from '../node';
import { ANCHORS } from '../testing/painted-room';
import { buildModels, CHECKOUT_FOLDERS, readPublishedModel } from './index';

let folder;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'models-'));
});
afterEach(() => rm(folder, { recursive: true }));

test('the built models run, and give a box and a logit for every anchor', async () => {
  expect(await buildModels(folder)).toHaveLength(2);
  const run = await loadCounter({ ...CHECKOUT_FOLDERS, models: folder });
  for (const name of MODEL_NAMES) {
    const grey = new Uint8Array(MODELS[name].width * MODELS[name].height * 3).fill(128);
    const [boxes, logits] = (await run(name, grey)).map((output) => new Float32Array(output));
    expect([boxes.length, logits.length]).toEqual([ANCHORS * 4, ANCHORS]);
    expect(Math.max(...logits)).toBeLessThan(-1);
  }
});

test('a second build writes nothing, and a damaged file is made again byte for byte', async () => {
  const [first] = await buildModels(folder);
  const bytes = await readFile(first);
  expect(await buildModels(folder)).toEqual([]);

  await writeFile(first, bytes.subarray(0, 1000));
  expect(await buildModels(folder)).toEqual([first]);
  expect(bytes.equals(await readFile(first))).toBe(true);
});

test("the publisher's own file is accepted, and one that differs by a bit is refused", async () => {
  const file = join(folder, 'published.tflite');
  const published = await readPublishedModel();
  await writeFile(file, published);
  expect(await buildModels(join(folder, 'a'), file)).toHaveLength(2);

  published[3_000_000] ^= 1;
  await writeFile(file, published);
  await expect(buildModels(join(folder, 'b'), file)).rejects.toThrow(/is not Google's/);
});
