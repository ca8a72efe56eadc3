import type { Bounds, Point } from './camera';

/** The map's pixels are at least this many screen points apart, and under twice that. */
const LEAST_PITCH = 8;
/** How far a venue's light spreads, in map pixels. */
const SPREAD = 4;
/** The light at which a pixel takes each next shade; one venue gives 1 at its own pixel. */
const SHADES = [0.12, 0.45, 1.2, 3];

export interface Density {
  /** The distance between pixels, on the plane. */
  pitch: number;
  /** The corner of the first pixel, on the plane. */
  corner: Point;
  /** An SVG path for each shade, dimmest first: lines along the rows, a unit for each pixel. */
  shades: string[];
}

const KERNEL = Array.from({ length: 2 * SPREAD + 1 }, (_, at) =>
  Math.exp(-((at - SPREAD) ** 2) / 7),
);

function spread(light: Float32Array, step: number): Float32Array {
  const result = new Float32Array(light.length);
  for (let cell = 0; cell < light.length; cell++) {
    const value = light[cell] as number;
    if (value === 0) continue;
    for (let at = 0; at < KERNEL.length; at++) {
      const target = cell + (at - SPREAD) * step;
      result[target] = (result[target] as number) + value * (KERNEL[at] as number);
    }
  }
  return result;
}

/** With no streets to draw, the ground lights up, pixel by pixel, where the venues are. */
export function densityIn(points: readonly Point[], bounds: Bounds, zoom: number): Density {
  const pitch = LEAST_PITCH / 2 ** Math.floor(zoom + 0.01);
  // The border keeps the spreading light from wrapping round to the next row.
  const left = (Math.floor(bounds.left / pitch) - SPREAD) * pitch;
  const top = (Math.floor(bounds.top / pitch) - SPREAD) * pitch;
  const columns = Math.ceil((bounds.right - left) / pitch) + SPREAD;
  const rows = Math.ceil((bounds.bottom - top) / pitch) + SPREAD;

  const venues = new Float32Array(columns * rows);
  for (let at = 0; at < points.length; at++) {
    const { x, y } = points[at] as Point;
    if (x < bounds.left || x >= bounds.right || y < bounds.top || y >= bounds.bottom) continue;
    const cell = (((y - top) / pitch) | 0) * columns + (((x - left) / pitch) | 0);
    venues[cell] = Math.sqrt((venues[cell] as number) ** 2 + 1);
  }
  const light = spread(spread(venues, 1), columns);

  const shades = SHADES.map((least) => {
    let path = '';
    let start = -1;
    for (let cell = 0; cell <= light.length; cell++) {
      const isLit = (light[cell] ?? 0) >= least;
      if (start >= 0 && (!isLit || cell % columns === 0)) {
        path += `M${start % columns} ${Math.floor(start / columns)}h${cell - start}`;
        start = -1;
      }
      if (isLit && start < 0) start = cell;
    }
    return path;
  });
  return { pitch, corner: { x: left, y: top }, shades };
}
