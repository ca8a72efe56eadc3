import type { Category } from '@crowd/core';

export type Rect = [x: number, y: number, width: number, height: number];

/** The side of one drawn pixel, in screen points. */
export const PIXEL = 2;
export const TEXT_HEIGHT = 5 * PIXEL;
export const ICON_SIDE = 7 * PIXEL;

// A sprite is its rows from the top, with "#" for ink.
const LETTERS: Record<string, string> = {
  0: '### #.# #.# #.# ###',
  1: '.#. ##. .#. .#. ###',
  2: '### ..# ### #.. ###',
  3: '### ..# .## ..# ###',
  4: '#.# #.# ### ..# ..#',
  5: '### #.. ### ..# ###',
  6: '### #.. ### #.# ###',
  7: '### ..# ..# .#. .#.',
  8: '### #.# ### #.# ###',
  9: '### #.# ### ..# ###',
  k: '#.. #.# ##. #.# #.#',
  '+': '... .#. ### .#. ...',
};

const ICONS: Record<Category, string> = {
  gym: '....... .#...#. ##...## ####### ##...## .#...#. .......',
  cafe: '.#.#... ....... ####### #####.# ####### .###... #####..',
  pub: '####### .#...#. ..###.. ...#... ...#... ...#... .#####.',
  party: '..##### ..##### ..#...# ..#...# ..#...# ###.### ###.###',
};

function sprite(rows: string, left: number, top: number): Rect[] {
  return rows
    .split(' ')
    .flatMap((row, y) =>
      [...row.matchAll(/#+/g)].map((run): Rect => [
        left + run.index * PIXEL,
        top + y * PIXEL,
        run[0].length * PIXEL,
        PIXEL,
      ]),
    );
}

export function icon(category: Category, left: number, top: number): Rect[] {
  return sprite(ICONS[category], left, top);
}

export function textWidth(digits: string): number {
  return (digits.length * 4 - 1) * PIXEL;
}

export function text(digits: string, left: number, top: number): Rect[] {
  return [...digits].flatMap((digit, at) =>
    sprite(LETTERS[digit] ?? '', left + at * 4 * PIXEL, top),
  );
}

/** A box with its corners stepped, as pixel art rounds them. */
export function box([x, y, width, height]: Rect): Rect[] {
  return [0, 1, 2].map((step) => {
    const across = step * PIXEL;
    const down = (2 - step) * PIXEL;
    return [x + across, y + down, width - 2 * across, height - 2 * down];
  });
}

/** A circle around 0, 0, row by row. */
export function disc(radius: number): Rect[] {
  return Array.from({ length: (2 * radius) / PIXEL }, (_, row) => {
    const y = row * PIXEL - radius;
    const half = Math.round(Math.sqrt(radius ** 2 - (y + PIXEL / 2) ** 2) / PIXEL) * PIXEL;
    return [-half, y, 2 * half, PIXEL];
  });
}

export function grown([x, y, width, height]: Rect, by: number): Rect {
  return [x - by, y - by, width + 2 * by, height + 2 * by];
}

export function pathOf(rects: readonly Rect[]): string {
  return rects.map(([x, y, width, height]) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}
