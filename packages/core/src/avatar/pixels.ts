/** A drawing is one hex digit for each pixel, row by row from the top left. */
export const AVATAR_SIDE = 16;
export const AVATAR_PIXELS = AVATAR_SIDE * AVATAR_SIDE;

export interface Cell {
  x: number;
  y: number;
}

function isOnGrid({ x, y }: Cell): boolean {
  return x >= 0 && x < AVATAR_SIDE && y >= 0 && y < AVATAR_SIDE;
}

function indexOf({ x, y }: Cell): number {
  return y * AVATAR_SIDE + x;
}

/** Paints every cell between the two, since a quick drag skips some. Either may be off the grid. */
export function paintLine(pixels: string, from: Cell, to: Cell, digit: string): string {
  const painted = [...pixels];
  const steps = Math.max(1, Math.abs(to.x - from.x), Math.abs(to.y - from.y));
  for (let step = 0; step <= steps; step++) {
    const cell = {
      x: Math.round(from.x + ((to.x - from.x) * step) / steps),
      y: Math.round(from.y + ((to.y - from.y) * step) / steps),
    };
    if (isOnGrid(cell)) painted[indexOf(cell)] = digit;
  }
  return painted.join('');
}

/** Recolours the patch of one colour that holds `start`, not crossing corners. */
export function fillPatch(pixels: string, start: Cell, digit: string): string {
  const painted = [...pixels];
  const patch = painted[indexOf(start)];
  const waiting = patch === digit ? [] : [start];
  for (let cell = waiting.pop(); cell; cell = waiting.pop()) {
    if (!isOnGrid(cell) || painted[indexOf(cell)] !== patch) continue;
    painted[indexOf(cell)] = digit;
    const { x, y } = cell;
    waiting.push({ x: x - 1, y }, { x: x + 1, y }, { x, y: y - 1 }, { x, y: y + 1 });
  }
  return painted.join('');
}
