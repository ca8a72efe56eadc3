import type { KnownLevel } from '@crowd/core';
import { LEVEL_LOOKS } from './levels';
import { colour } from './theme';

interface PinInks {
  fill: string;
  ink: string;
  /** The bars above the level. */
  unlit: string;
}

/** `half` is the level's colour at half strength on the dark ground, as bitmaps have no opacity. */
function inks(level: KnownLevel, shade: string, half: string): Record<'fresh' | 'faded', PinInks> {
  return {
    fresh: { fill: LEVEL_LOOKS[level].colour, ink: colour.onAction, unlit: shade },
    faded: { fill: half, ink: colour.text, unlit: shade },
  };
}

export const mapColour = {
  /** Beyond the city's outline: the sea, or the next district. */
  beyond: '#07080D',
  land: '#16161B',
  /** One shade of the pixels that light up around venues. */
  lit: 'rgba(190, 190, 230, 0.04)',
  border: '#34343E',
  coast: '#5A5A68',
  grid: 'rgba(255, 255, 255, 0.09)',
  ring: 'rgba(96, 165, 250, 0.45)',
  ringText: '#93C5FD',
  tile: '#26262C',
  tileEdge: '#5A5A64',
  heads: '#FDE7D0',
  user: '#3B82F6',
  userHalo: '#1D3560',
  pins: {
    quiet: inks('quiet', '#29A578', '#1E6E52'),
    filling: inks('filling', '#C4951C', '#7A5E16'),
    packed: inks('packed', '#C45868', '#823D48'),
  },
} as const;

/** The clothes of the party pixels. None is a level's colour. */
export const PARTY_TINTS = ['#A78BFA', '#38BDF8', '#E879F9', '#F5F5F7', '#818CF8'];

/** How long the map takes to move when asked, in milliseconds. */
export const FLIGHT_TIME = 350;
