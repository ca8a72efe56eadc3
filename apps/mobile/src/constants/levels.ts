import type { Level } from '@crowd/core';

interface LevelLook {
  colour: string;
  word: string;
  /** How many of the mark's three bars are lit, so that colour is never the only sign. */
  bars: 0 | 1 | 2 | 3;
}

export const LEVEL_LOOKS: Record<Level, LevelLook> = {
  quiet: { colour: '#34D399', word: 'Quiet', bars: 1 },
  filling: { colour: '#FBBF24', word: 'Filling up', bars: 2 },
  packed: { colour: '#FB7185', word: 'Packed', bars: 3 },
  unknown: { colour: '#A1A1AA', word: 'No recent count', bars: 0 },
};

/** For the marks and glow of a level whose last count is 30 to 45 minutes old; never for text. */
export const FADED_OPACITY = 0.5;
