import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { mapColour } from '@/constants/map';
import { SHAPE_ZOOM, shapesOf } from '@/lib/map/city-shapes';
import { densityIn } from '@/lib/map/density';
import { ringsAround } from '@/lib/map/rings';
import { boundsToDraw, type MapProps } from './map-props';

/** Drawn beyond the uncovered part, in points: under the title, and ready for a pan. */
const MARGIN = 190;

type Props = Pick<MapProps, 'city' | 'camera' | 'frame' | 'points' | 'userAt'>;

export function DrawnGround({ city, camera, frame, points, userAt }: Props): ReactElement {
  const { origin, outline, borders } = shapesOf(city);
  const scale = 2 ** camera.zoom;
  const bounds = boundsToDraw(camera, frame, MARGIN);
  const left = Math.round((bounds.left - origin.x) * scale);
  const top = Math.round((bounds.top - origin.y) * scale);
  const width = Math.round((bounds.right - bounds.left) * scale);
  const height = Math.round((bounds.bottom - bounds.top) * scale);
  const shapeScale = 2 ** (camera.zoom - SHAPE_ZOOM);
  const thin = 1 / shapeScale;
  const fromShapes = `translate(${-left} ${-top}) scale(${shapeScale})`;

  const { pitch, corner, shades } = densityIn(points, bounds, camera.zoom);
  const rings = ringsAround(userAt, camera);
  const step = pitch * scale;
  const cornerX = (corner.x - origin.x) * scale - left;
  const cornerY = (corner.y - origin.y) * scale - top;

  return (
    <View aria-hidden style={{ position: 'absolute', left, top, pointerEvents: 'none' }}>
      <Svg width={width} height={height}>
        <Defs>
          <ClipPath id="land">
            <Path d={outline} transform={fromShapes} />
          </ClipPath>
          <Pattern
            id="dots"
            patternUnits="userSpaceOnUse"
            x={cornerX}
            y={cornerY}
            width={step}
            height={step}
          >
            <Rect
              x={step * 0.4 - 0.75}
              y={step / 2 - 0.75}
              width={1.5}
              height={1.5}
              fill={mapColour.grid}
            />
          </Pattern>
        </Defs>
        <Path d={outline} transform={fromShapes} fill={mapColour.land} />
        <Rect width={width} height={height} fill="url(#dots)" />
        <G clipPath="url(#land)" fill="none">
          <G transform={`translate(${cornerX} ${cornerY + step / 2}) scale(${step})`}>
            {shades.map((path, shade) => (
              <Path
                key={shade}
                d={path}
                stroke={mapColour.lit}
                strokeWidth={0.8}
                strokeDasharray={[0.8, 0.2]}
              />
            ))}
          </G>
          <Path d={borders} transform={fromShapes} stroke={mapColour.border} strokeWidth={thin} />
        </G>
        <Path
          d={outline}
          transform={fromShapes}
          fill="none"
          stroke={mapColour.coast}
          strokeWidth={thin * 1.5}
          strokeLinejoin="round"
        />
        {rings.map(({ x, y, radius, text }) => (
          <Circle
            key={text}
            cx={(x - origin.x) * scale - left}
            cy={(y - origin.y) * scale - top}
            r={radius}
            fill="none"
            stroke={mapColour.ring}
          />
        ))}
      </Svg>
    </View>
  );
}
