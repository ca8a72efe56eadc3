import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { CAMERA_RESOLUTION } from '../models';
import type { Pixels } from '../pixels';

const PICTURE_LIMITS = {
  /** Room for a 200-megapixel phone camera. */
  maxMegapixels: 210,
  maxMegabytes: 100,
  /** Below this no person can be made out, and a count of 0 would be a guess. */
  minSidePx: 64,
  /** A wider picture is squeezed past recognition on its way into the model. */
  maxAspect: 4,
  /** Several minutes of live counting. */
  maxFrames: 2000,
};

/** HEIC is listed so that a folder of them is refused by name rather than called empty. */
const PICTURE_NAME = /^[^.].*\.(jpe?g|jfif|png|webp|avif|gif|tiff?|hei[cf])$/i;

export type PictureProblem =
  | 'not_found'
  | 'unreadable'
  | 'not_a_picture'
  | 'too_large'
  | 'too_small'
  | 'too_wide'
  | 'no_pictures'
  | 'too_many_frames';

export class PictureError extends Error {
  constructor(
    readonly code: PictureProblem,
    message: string,
  ) {
    super(message);
  }
}

function refuseUnreadable(path: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    if (error.code === 'ENOENT') throw new PictureError('not_found', `${path} does not exist.`);
    throw new PictureError('unreadable', error.message);
  };
}

/** The file itself, or a folder's pictures in natural name order: 2.jpg comes before 10.jpg. */
export async function listPictures(path: string): Promise<string[]> {
  const entry = await stat(path).catch(refuseUnreadable(path));
  if (!entry.isDirectory()) return [path];

  const entries = await readdir(path, { withFileTypes: true }).catch(refuseUnreadable(path));
  const names = entries
    .filter((file) => !file.isDirectory() && PICTURE_NAME.test(file.name))
    .map((file) => file.name)
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  if (names.length === 0) throw new PictureError('no_pictures', `${path} holds no pictures.`);
  if (names.length > PICTURE_LIMITS.maxFrames) {
    const message = `${path} holds more than ${PICTURE_LIMITS.maxFrames} pictures.`;
    throw new PictureError('too_many_frames', message);
  }
  return names.map((name) => join(path, name));
}

function checkDimensions(path: string, width: number, height: number): void {
  const { maxMegapixels, minSidePx, maxAspect } = PICTURE_LIMITS;
  if (width * height > maxMegapixels * 1e6) {
    throw new PictureError('too_large', `${path} has more than ${maxMegapixels} megapixels.`);
  }
  if (Math.min(width, height) < minSidePx) {
    throw new PictureError('too_small', `${path} has a side under ${minSidePx} pixels.`);
  }
  if (Math.max(width / height, height / width) > maxAspect) {
    const message = `${path} is longer than ${maxAspect} to 1. Give a panorama as a folder of overlapping views.`;
    throw new PictureError('too_wide', message);
  }
}

/** A picture as a camera would hand it over: upright, opaque, RGB and no larger than it needs. */
export async function readPicture(path: string): Promise<Pixels> {
  const { maxMegabytes } = PICTURE_LIMITS;
  const file = await stat(path).catch(refuseUnreadable(path));
  if (!file.isFile()) throw new PictureError('not_a_picture', `${path} is not a file.`);
  if (file.size > maxMegabytes * 1e6) {
    throw new PictureError('too_large', `${path} is larger than ${maxMegabytes} MB.`);
  }
  const refuseUndecodable = (error: Error): never => {
    const cause = error.message.split('\n')[0];
    const message = `${path} is not a whole JPEG, PNG, WebP, AVIF, GIF or TIFF picture (${cause}).`;
    throw new PictureError('not_a_picture', message);
  };

  const picture = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await picture.metadata().catch(refuseUndecodable);
  checkDimensions(path, width, height);
  const side = CAMERA_RESOLUTION.width;
  const { data, info } = await picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUndecodable);
  return { data, width: info.width, height: info.height, format: 'RGB' };
}
