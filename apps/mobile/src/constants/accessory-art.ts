import type { AccessoryId } from '@crowd/core';

/** Rows of hex digits in the standard palette, from row `top` down. A dot is clear. */
export const ACCESSORY_ART: Partial<Record<AccessoryId, { top: number; rows: string[] }>> = {
  santa_hat: {
    top: 0,
    rows: [
      '.......7777.....',
      '.....77777777...',
      '....77777777711.',
      '...777777777.11.',
      '..111111111111..',
      '..111111111111..',
    ],
  },
  party_hat: {
    top: 0,
    rows: [
      '.......11.......',
      '.......77.......',
      '......dddd......',
      '.....777777.....',
      '....dddddddd....',
    ],
  },
  crown: {
    top: 0,
    rows: [
      '...6...66...6...',
      '..696.6996.696..',
      '..699699996996..',
      '..697999999796..',
      '..688888888886..',
    ],
  },
  shades: { top: 7, rows: ['..000000000000..', '...0100..0100...', '....00....00....'] },
  heart_shades: {
    top: 6,
    rows: ['..77.77..77.77..', '..717777771777..', '...777....777...', '....7......7....'],
  },
};
