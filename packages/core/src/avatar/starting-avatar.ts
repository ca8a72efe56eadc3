import { AVATAR_SIDE } from './pixels';

// Backdrop (.), hair (h), skin (s), eyes and mouth (e), top (t).
const BUST = [
  '................',
  '................',
  '................',
  '.....hhhhhh.....',
  '....hhhhhhhh....',
  '...hhhhhhhhhh...',
  '...hssssssssh...',
  '...ssessssess...',
  '...ssessssess...',
  '...ssssssssss...',
  '...sssessesss...',
  '....ssseesss....',
  '.....ssssss.....',
  '...tttssssttt...',
  '..tttttssttttt..',
  '..tttttttttttt..',
].join('');

/** Hair drawn over the bust, as [left, top, width, height]. */
const HAIRSTYLES: [number, number, number, number][][] = [
  [],
  [[6, 1, 4, 2]],
  [
    [4, 2, 5, 2],
    [3, 6, 4, 1],
  ],
  [
    [2, 6, 1, 8],
    [13, 6, 1, 8],
    [3, 11, 1, 2],
    [12, 11, 1, 2],
    [3, 4, 10, 1],
  ],
  [
    [2, 5, 1, 6],
    [13, 5, 1, 6],
    [3, 4, 10, 1],
    [9, 6, 3, 1],
  ],
  [
    [4, 1, 8, 1],
    [3, 2, 10, 1],
    [2, 3, 12, 3],
    [2, 6, 1, 2],
    [13, 6, 1, 2],
  ],
  [
    [2, 2, 3, 3],
    [11, 2, 3, 3],
  ],
  [
    [5, 2, 1, 1],
    [7, 2, 2, 1],
    [10, 2, 1, 1],
  ],
];

// Digits of the palette. A backdrop comes with a top that stands out from it.
const SKINS = [...'345'];
const HAIRS = [...'06'];
const BACKDROPS_AND_TOPS = '9d 97 9e ae a1 b9 b0 c7 cd c9 e9 e1 fd fb f0 d9'.split(' ');

/** The pixels of a smiling face. The same seed always gives the same one. */
export function startingAvatar(seed: string): string {
  let choices = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_003, 7);
  function pick<T>(options: readonly T[]): T {
    const option = options[choices % options.length] as T;
    choices = Math.floor(choices / options.length);
    return option;
  }

  const parts = [...BUST];
  for (const [left, top, width, height] of pick(HAIRSTYLES)) {
    for (let y = top; y < top + height; y++) {
      parts.fill('h', y * AVATAR_SIDE + left, y * AVATAR_SIDE + left + width);
    }
  }
  const [backdrop, t] = pick(BACKDROPS_AND_TOPS);
  const digits: Record<string, string | undefined> = {
    '.': backdrop,
    h: pick(HAIRS),
    s: pick(SKINS),
    e: '0',
    t,
  };
  return parts.map((part) => digits[part]).join('');
}
