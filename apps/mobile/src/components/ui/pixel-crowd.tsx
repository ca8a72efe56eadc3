import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** A figure is 5 pixels wide and stands in a cell of this size. */
const CELL = { width: 7, height: 11 };
const HEIGHTS = [10, 9, 11, 9, 10, 11, 9];

function figureAt(index: number): string {
  const height = HEIGHTS[index % HEIGHTS.length] ?? CELL.height;
  const left = index * CELL.width;
  const top = CELL.height - height;
  const head = `M${left + 1} ${top}h3v3h-3z`;
  return `${head}M${left} ${top + 4}h5v${height - 7}h-1v3h-1v-2h-1v2h-1v-3h-1z`;
}

/** A row of pixel people, one for each tint, as wide as its parent. */
export function PixelCrowd({
  tints,
  opacity,
}: {
  tints: string[];
  opacity?: number;
}): ReactElement {
  const width = tints.length * CELL.width - 2;
  return (
    <View aria-hidden style={{ aspectRatio: width / CELL.height, opacity }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${CELL.height}`}>
        {tints.map((tint, index) => (
          <Path key={index} d={figureAt(index)} fill={tint} />
        ))}
      </Svg>
    </View>
  );
}
