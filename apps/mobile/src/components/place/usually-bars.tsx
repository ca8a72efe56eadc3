import type { UsualHour } from '@crowd/core';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { colour, font, typeScale } from '@/constants/theme';

const TOP = 24;
const BASELINE = 124;
const HEIGHT = BASELINE + 22;
/** An hour that is usually empty still has a bar; an hour with no counts has only a dot. */
const LEAST_BAR = 3;
const HOURS_PER_LABEL = 6;
const LABEL = { fontFamily: font.regular, fontSize: typeScale.caption.fontSize };

export function clockHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

interface Props {
  width: number;
  hours: UsualHour[];
  chosen?: number;
  /** The chart's least height, so that a few people do not draw as a full house. */
  capacity: number;
  /** The only hue on the chart: the pattern itself is grey, since it is not live. */
  live?: { index: number; count: number; tint: string; opacity: number };
}

export function UsuallyBars({ width, hours, chosen, capacity, live }: Props): ReactElement {
  const step = width / hours.length;
  const ceiling = Math.max(
    capacity,
    live?.count ?? 0,
    ...hours.map(({ avgCount }) => avgCount ?? 0),
  );
  const middleOf = (index: number): number => (index + 0.5) * step;
  const topOf = (count: number): number =>
    BASELINE - Math.max(LEAST_BAR, (count / ceiling) * (BASELINE - TOP));

  return (
    <Svg width={width} height={HEIGHT}>
      {hours.map(({ hour, avgCount }, index) => {
        const fill = index === chosen ? colour.text : colour.outline;
        return (
          <G key={hour}>
            {avgCount === null ? (
              <Circle cx={middleOf(index)} cy={BASELINE - 1.5} r={1.5} fill={fill} />
            ) : (
              <Rect
                x={(index + 0.14) * step}
                y={topOf(avgCount)}
                width={step * 0.72}
                height={BASELINE - topOf(avgCount)}
                rx={3}
                fill={fill}
              />
            )}
            {index % HOURS_PER_LABEL === 0 && (
              <Text {...LABEL} x={index * step} y={HEIGHT - 3} fill={colour.muted}>
                {clockHour(hour)}
              </Text>
            )}
          </G>
        );
      })}
      {live && (
        <G opacity={live.opacity}>
          <Line
            x1={middleOf(live.index)}
            x2={middleOf(live.index)}
            y1={16}
            y2={topOf(live.count)}
            stroke={live.tint}
            strokeDasharray="2 3"
          />
          <Circle
            cx={middleOf(live.index)}
            cy={topOf(live.count)}
            r={6}
            fill={live.tint}
            stroke={colour.base}
            strokeWidth={2}
          />
          <Text
            {...LABEL}
            x={Math.max(14, Math.min(width - 14, middleOf(live.index)))}
            y={11}
            fill={live.tint}
            textAnchor="middle"
          >
            Now
          </Text>
        </G>
      )}
    </Svg>
  );
}
