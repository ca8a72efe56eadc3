import { buf as crc32 } from 'crc-32';
import { zlibSync } from 'fflate';
import type { PinArt } from './pin-art';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Eight bits a pixel from a palette, with the standard compression and filters, not interlaced. */
const PALETTE_FORMAT = [8, 3, 0, 0, 0];

function bigEndian(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function chunk(type: string, data: number[]): number[] {
  const body = [...new TextEncoder().encode(type), ...data];
  return [...bigEndian(data.length), ...body, ...bigEndian(crc32(body))];
}

function paint({ frame, layers }: PinArt, density: number): string {
  const scaled = (points: number): number => Math.round(points * density);
  const [left, top] = frame;
  const width = scaled(frame[2]);
  const height = scaled(frame[3]);
  // Each row starts with a zero, for "no filter". Colour 0 is clear, and layer n is colour n + 1.
  const rows = new Uint8Array((width + 1) * height);
  layers.forEach(([, rects], layer) => {
    for (const [x, y, across, down] of rects) {
      for (let row = scaled(y - top); row < scaled(y + down - top); row++) {
        const start = row * (width + 1) + 1;
        rows.fill(layer + 1, start + scaled(x - left), start + scaled(x + across - left));
      }
    }
  });
  const palette = layers.flatMap(([hex]) => bigEndian(parseInt(hex.slice(1), 16)).slice(1));
  const png = [
    ...PNG_SIGNATURE,
    ...chunk('IHDR', [...bigEndian(width), ...bigEndian(height), ...PALETTE_FORMAT]),
    ...chunk('PLTE', [0, 0, 0, ...palette]),
    ...chunk('tRNS', [0]),
    ...chunk('IDAT', [...zlibSync(rows, { level: 1, mem: 0 })]),
    ...chunk('IEND', []),
  ];
  return `data:image/png;base64,${btoa(String.fromCharCode(...png))}`;
}

const painted = new WeakMap<PinArt, string>();

/** The pin as a PNG address, with `density` pixels to a point: a device has only one. */
export function bitmapOf(art: PinArt, density: number): string {
  const uri = painted.get(art) ?? paint(art, density);
  painted.set(art, uri);
  return uri;
}
