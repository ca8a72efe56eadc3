import { writeFile } from 'node:fs/promises';
import type { Pixels } from '@crowd/counter';
import { FRAME_MS } from '@crowd/counter/testing';
import sharp from 'sharp';
import { CHROMIUM } from './chromium';

/** Chromium plays a file of JPEGs in a loop, at this many a second. */
const PLAYED_FPS = 30;
/** What a browser gives when no size is asked for, held upright. */
const CAMERA = { width: 480, height: 640 };

/** Launch options for a Chromium whose camera plays `file`, which it opens anew for each use. */
export function withCamera(file: string): typeof CHROMIUM {
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
  return { ...CHROMIUM, args: [...CHROMIUM.args, ...camera] };
}

/** Writes RGB frames, FRAME_MS apart, as the camera would film them. It must be off. */
export async function writeCameraFile(file: string, frames: Pixels[]): Promise<void> {
  const jpegs = await Promise.all(
    frames.map(({ data, width, height }) =>
      sharp(data, { raw: { width, height, channels: 3 } })
        .resize(CAMERA.width, CAMERA.height)
        .jpeg({ quality: 92 })
        .toBuffer(),
    ),
  );
  const repeats = Math.round((FRAME_MS * PLAYED_FPS) / 1000);
  await writeFile(file, Buffer.concat(jpegs.flatMap((jpeg) => Array<Buffer>(repeats).fill(jpeg))));
}
