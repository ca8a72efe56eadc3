export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** The order of a pixel's bytes. A and X are ignored. */
export type PixelFormat =
  'RGB' | 'BGR' | 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR' | 'RGBX' | 'BGRX' | 'XRGB' | 'XBGR';

/** Upright pixels, row by row from the top left. Rows may be padded to equal length. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
  format: PixelFormat;
}

/** One upright camera frame. The platform scales it, since it does so far faster. */
export interface Frame extends Size {
  /** The whole frame, stretched smoothly to exactly `size`. */
  read(size: Size): Pixels;
}

/** A word for each pixel, which Hermes reads in half the time that it takes over three bytes. */
export interface Words extends Size {
  words: Int32Array;
  wordsPerRow: number;
  /** How far to shift a word right to find each colour. Every platform is little-endian. */
  red: number;
  green: number;
  blue: number;
}

export function wordsOf({ format, data, width, height }: Pixels): Words {
  'worklet';
  const rowBytes = data.length / height;
  if (!format.includes('R') || !Number.isInteger(rowBytes) || rowBytes < width * format.length) {
    throw new Error(`${data.length} bytes are not ${width}×${height} pixels in ${format}.`);
  }
  const [red, green, blue] = [
    format.indexOf('R') * 8,
    format.indexOf('G') * 8,
    format.indexOf('B') * 8,
  ];
  if (format.length === 4 && data.byteOffset % 4 === 0 && rowBytes % 4 === 0) {
    const words = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
    return { words, wordsPerRow: rowBytes / 4, width, height, red, green, blue };
  }

  const words = new Int32Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, at = y * rowBytes; x < width; x++, at += format.length) {
      words[to++] =
        data[at]! | (data[at + 1]! << 8) | (data[at + 2]! << 16) | (data[at + 3]! << 24);
    }
  }
  return { words, wordsPerRow: width, width, height, red, green, blue };
}

/** Scales a frame, and refuses a wrong size, which a phone's runtime would ignore silently. */
export function readWords(frame: Frame, { width, height }: Size): Words {
  'worklet';
  const pixels = frame.read({ width, height });
  if (pixels.width !== width || pixels.height !== height) {
    throw new Error(`Asked for ${width}×${height} pixels, got ${pixels.width}×${pixels.height}.`);
  }
  return wordsOf(pixels);
}

const PADDING_GREY = 128;

/** The model's input: `picture` in its top left as packed RGB, brightened by `gain`. */
export function packRgb(
  picture: Words,
  input: Size,
  gain: number,
  mirrored: boolean,
): Uint8Array<ArrayBuffer> {
  'worklet';
  const { words, wordsPerRow, width, height, red, green, blue } = picture;
  const rgb = new Uint8ClampedArray(input.width * input.height * 3).fill(PADDING_GREY);
  // This loop is most of a frame's JavaScript on Hermes, so it is spared every step that it can be.
  const reds = new Uint8Array(rgb.buffer);
  const greens = reds.subarray(1);
  const blues = reds.subarray(2);
  const step = mirrored ? -1 : 1;
  for (let y = 0; y < height; y++) {
    let from = y * wordsPerRow + (mirrored ? width - 1 : 0);
    let to = y * input.width * 3;
    const rowEnd = to + width * 3;
    if (gain === 1) {
      for (; to < rowEnd; to += 3, from += step) {
        const word = words[from]!;
        reds[to] = word >> red;
        greens[to] = word >> green;
        blues[to] = word >> blue;
      }
    } else {
      for (; to < rowEnd; to += 3, from += step) {
        const word = words[from]!;
        rgb[to] = ((word >> red) & 255) * gain;
        rgb[to + 1] = ((word >> green) & 255) * gain;
        rgb[to + 2] = ((word >> blue) & 255) * gain;
      }
    }
  }
  return new Uint8Array(rgb.buffer);
}
