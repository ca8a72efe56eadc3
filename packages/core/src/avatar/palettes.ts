import { accessoriesAmong, type AccessoryId } from './accessories';

/** Sixteen colours, picked by a pixel's hex digit. */
export type Palette = readonly string[];

function palette(...rows: string[]): Palette {
  return rows.flatMap((row) => row.split(' '));
}

// Every palette keeps one order, so that a drawing survives the swap: darkest, lightest, grey,
// three skins, hair, then a rainbow.
const STANDARD = palette(
  '#1B1B2A #FFFFFF #9AA0B0 #F6CFA8 #D9A066 #A86B3C #4A2E22 #EF4B55',
  '#FB923C #FDE047 #4ADE80 #2DD4BF #7DD3FC #4F7DF3 #A78BFA #F9A8D4',
);

const PACKS: Partial<Record<AccessoryId, Palette>> = {
  neon_colours: palette(
    '#0B0220 #F4FFFE #7C83C8 #FFD6FB #FF9DF2 #D65CE8 #3B0F80 #FF1F6B',
    '#FF7A00 #F5FF3B #39FF6A #00FFC8 #2BE8FF #2E5BFF #9D3BFF #FF4FD8',
  ),
  sunset_colours: palette(
    '#2B1331 #FFF4E0 #B08D9B #FFD9A8 #F5A873 #C96F53 #5C2340 #E63F5B',
    '#FF8347 #FFC857 #C9B458 #5FA8A0 #F7B2A5 #6B5CA5 #9C4F96 #FF8FA3',
  ),
  arcade_colours: palette(
    '#0A1F12 #E8FBC8 #6F9470 #D2EFA0 #A9D477 #7DB058 #1E4427 #3F7A3A',
    '#93BF4A #C6E377 #5DA84E #3D9065 #9BD9A5 #285C45 #4E7F5C #B9E6B0',
  ),
};

export function paletteFor(worn: readonly string[]): Palette {
  const pack = accessoriesAmong(worn).find(({ kind }) => kind === 'colour');
  return (pack && PACKS[pack.id]) ?? STANDARD;
}
