import { writeFile } from 'node:fs/promises';
import type { Pixels, Size } from '@crowd/counter';
import { FRAME_MS } from '@crowd/counter/testing';
import sharp from 'sharp';
import { CHROMIUM } from './chromium';

/** Chromium plays a file of JPEGs in a loop, at this many a second. */
const PLAYED_FPS = 30;

/** Launch options for a Chromium whose camera plays `file`, which it opens anew for each use. */
export function withCamera(file: string): typeof CHROMIUM {
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
  return { ...CHROMIUM, args: [...CHROMIUM.args, ...camera] };
}

/** Writes RGB frames, FRAME_MS apart, as a camera of `size` would film them. */
export async function writeCameraFile(file: string, frames: Pixels[], size: Size): Promise<void> {
  const jpegs = await Promise.all(
    frames.map(({ data, width, height }) =>
      sharp(data, { raw: { width, height, channels: 3 } })
        .resize(size.width, size.height)
        .jpeg({ quality: 92 })
        .toBuffer(),
    ),
  );
  const repeats = Math.round((FRAME_MS * PLAYED_FPS) / 1000);
  await writeFile(file, Buffer.concat(jpegs.flatMap((jpeg) => Array<Buffer>(repeats).fill(jpeg))));
}
