import { accessoriesAmong, AVATAR_SIDE, paletteFor } from '@crowd/core';
import { ACCESSORY_ART } from '@/constants/accessory-art';

export interface Drawing {
  pixels: string;
  accessories: readonly string[];
}

function colourCells({ pixels, accessories }: Drawing): (string | undefined)[] {
  const palette = paletteFor(accessories);
  const standard = paletteFor([]);
  const cells = [...pixels].map((digit) => palette[parseInt(digit, 16)]);
  for (const { id } of accessoriesAmong(accessories)) {
    const { top = 0, rows = [] } = ACCESSORY_ART[id] ?? {};
    [...rows.join('')].forEach((digit, index) => {
      if (digit !== '.') cells[top * AVATAR_SIDE + index] = standard[parseInt(digit, 16)];
    });
  }
  return cells;
}

/** One SVG path for each colour, made of its runs. The first fills the whole square. */
export function avatarPaths(drawing: Drawing): [fill: string | undefined, path: string][] {
  const cells = colourCells(drawing);
  const paths = new Map([[cells[0], `M0 0h${AVATAR_SIDE}v${AVATAR_SIDE}H0z`]]);
  for (let start = 0, end = 1; start < cells.length; start = end++) {
    const fill = cells[start];
    while (end % AVATAR_SIDE !== 0 && cells[end] === fill) end++;
    if (fill === cells[0]) continue;
    const x = start % AVATAR_SIDE;
    const run = `M${x} ${Math.floor(start / AVATAR_SIDE)}h${end - start}v1H${x}z`;
    paths.set(fill, (paths.get(fill) ?? '') + run);
  }
  return [...paths];
}
