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

/** One upright camera frame. The platform crops and scales, since it does so far faster. */
export interface Frame extends Size {
  /** `crop`, in whole pixels of the frame, stretched smoothly to exactly `size`. */
  read(crop: Rect, size: Size): Pixels;
}

interface PixelLayout {
  red: number;
  green: number;
  blue: number;
  pixelBytes: number;
  rowBytes: number;
}

export function layoutOf({ format, data, width, height }: Pixels): PixelLayout {
  'worklet';
  const rowBytes = data.length / height;
  if (!format.includes('R') || !Number.isInteger(rowBytes) || rowBytes < width * format.length) {
    throw new Error(`${data.length} bytes are not ${width}×${height} pixels in ${format}.`);
  }
  return {
    red: format.indexOf('R'),
    green: format.indexOf('G'),
    blue: format.indexOf('B'),
    pixelBytes: format.length,
    rowBytes,
  };
}

/** Reads from a frame, and refuses a wrong size, which a phone's runtime would ignore silently. */
export function readExactly(frame: Frame, crop: Rect, { width, height }: Size): Pixels {
  'worklet';
  const pixels = frame.read(crop, { width, height });
  if (pixels.width !== width || pixels.height !== height) {
    throw new Error(`Asked for ${width}×${height} pixels, got ${pixels.width}×${pixels.height}.`);
  }
  return pixels;
}

/** The model's input: packed RGB, brightened by `gain` and mirrored if asked. */
export function packRgb(pixels: Pixels, gain: number, mirrored: boolean): Uint8Array<ArrayBuffer> {
  'worklet';
  const { data, width, height } = pixels;
  const { red, green, blue, pixelBytes, rowBytes } = layoutOf(pixels);
  const lifted = new Uint8Array(256);
  for (let value = 0; value < 256; value++) lifted[value] = Math.min(255, value * gain + 0.5);

  const rgb = new Uint8Array(width * height * 3);
  const step = mirrored ? -pixelBytes : pixelBytes;
  let to = 0;
  for (let y = 0; y < height; y++) {
    let from = y * rowBytes + (mirrored ? (width - 1) * pixelBytes : 0);
    for (const rowEnd = to + width * 3; to < rowEnd; to += 3, from += step) {
      rgb[to] = lifted[data[from + red]!]!;
      rgb[to + 1] = lifted[data[from + green]!]!;
      rgb[to + 2] = lifted[data[from + blue]!]!;
    }
  }
  return rgb;
}
