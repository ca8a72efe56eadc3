import type { Bounds, Point } from './camera';

/** Two pins closer than this on both axes, in screen points, would crowd each other. */
export const PIN_ROOM = { width: 60, height: 46 };

export interface Cluster extends Point {
  /** Indices into the points. */
  members: number[];
}

/** Pins regroup at half steps of zoom, not at every twitch of a pinch. */
function scaleOf(zoom: number): number {
  return 2 ** (Math.floor(zoom * 2 + 0.01) / 2);
}

/**
 * Groups the chosen points that lie in view. The grid is fixed to the ground, so panning keeps the
 * groups. One pass with no index: a filter or a level never waits for one to be rebuilt.
 */
export function clustersIn(
  points: readonly Point[],
  chosen: readonly number[],
  bounds: Bounds,
  zoom: number,
): Cluster[] {
  const width = PIN_ROOM.width / scaleOf(zoom);
  const height = PIN_ROOM.height / scaleOf(zoom);
  const firstColumn = Math.floor(bounds.left / width);
  const firstRow = Math.floor(bounds.top / height);
  const columns = Math.floor(bounds.right / width) - firstColumn + 1;
  const rows = Math.floor(bounds.bottom / height) - firstRow + 1;

  const cells = new Array<Cluster | undefined>(columns * rows);
  for (let at = 0; at < chosen.length; at++) {
    const index = chosen[at] as number;
    const { x, y } = points[index] as Point;
    const column = x / width - firstColumn;
    const row = y / height - firstRow;
    if (column < 0 || column >= columns || row < 0 || row >= rows) continue;
    const cell = (cells[(row | 0) * columns + (column | 0)] ??= { x: 0, y: 0, members: [] });
    cell.x += x;
    cell.y += y;
    cell.members.push(index);
  }

  const fullestFirst = cells
    .filter((cell) => cell !== undefined)
    .map(({ x, y, members }) => ({ x: x / members.length, y: y / members.length, members }))
    .sort((a, b) => b.members.length - a.members.length || a.x - b.x);
  const clusters: Cluster[] = [];
  for (const cell of fullestFirst) {
    const host = clusters.find(
      ({ x, y }) => Math.abs(x - cell.x) < width * 0.9 && Math.abs(y - cell.y) < height * 0.9,
    );
    if (host) host.members = host.members.concat(cell.members);
    else clusters.push(cell);
  }
  return clusters;
}
