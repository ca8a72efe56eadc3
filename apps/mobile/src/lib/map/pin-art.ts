import type { Category, KnownLevel } from '@crowd/core';
import { LEVEL_LOOKS } from '@/constants/levels';
import { mapColour, PARTY_TINTS } from '@/constants/map';
import { colour } from '@/constants/theme';
import { boundsAround } from './camera';
import {
  box,
  disc,
  grown,
  icon,
  ICON_SIDE,
  PIXEL,
  text,
  TEXT_HEIGHT,
  textWidth,
  type Rect,
} from './pixel-shapes';

interface LiveLook {
  kind: 'live';
  level: KnownLevel;
  count: number;
  faded: boolean;
  /** Party pixels. */
  figures: number;
  /** How many more places the pin stands for, and the colours of the live ones. */
  others: number;
  behind: string[];
}

export type PinLook = LiveLook | { kind: 'grey'; of: Category } | { kind: 'group'; size: number };

type Layer = [colour: string, rects: Rect[]];

/** Opaque rectangles, back to front, so that SVG and a bitmap give the same picture. */
export interface PinArt {
  key: string;
  /** Around the place itself, which is at 0, 0. */
  frame: Rect;
  layers: Layer[];
}

const TAIL: Rect[] = [
  [-5, -8, 10, 4],
  [-3, -4, 6, 2],
  [-1, -2, 2, 2],
];
const BUBBLE_HEIGHT = 26;
const BUBBLE_TOP = -BUBBLE_HEIGHT - 6;
const BARS_WIDTH = 16;

function short(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

function centredText(digits: string, [x, y, width, height]: Rect): Rect[] {
  return text(digits, x + (width - textWidth(digits)) / 2, y + (height - TEXT_HEIGHT) / 2);
}

function tile(face: Rect): Layer[] {
  return [
    [mapColour.tileEdge, box(grown(face, 1))],
    [mapColour.tile, box(face)],
  ];
}

function greyPlace(category: Category): Layer[] {
  const marks = icon(category, -ICON_SIDE / 2, -ICON_SIDE / 2);
  return [...tile([-12, -12, 24, 24]), [colour.muted, marks]];
}

function greyGroup(size: number): Layer[] {
  const width = Math.max(24, textWidth(short(size)) + 14);
  const face: Rect = [-width / 2, -12, width, 24];
  const behind: Rect = [face[0] + 3, -16, width, 24];
  return [...tile(behind), ...tile(face), [colour.text, centredText(short(size), face)]];
}

/** Rows of generic figures that stand on the bubble, the back rows first. */
function partyCrowd(figures: number, floor: number, faded: boolean): Layer[] {
  const perRow = Math.min(8, Math.max(5, Math.ceil(Math.sqrt(figures * 2))));
  const heads: Rect[] = [];
  const bodies = PARTY_TINTS.map((tint): Layer => [faded ? colour.outline : tint, []]);
  for (let figure = 0; figure < figures; figure++) {
    const row = Math.floor(figure / perRow);
    const inRow = Math.min(perRow, figures - row * perRow);
    const x = (figure % perRow) * 8 - inRow * 4 + 1 + (row % 2) * 4 * Number(inRow === perRow);
    const y = floor - (row + 1) * 11;
    heads.push([x + 1, y, 4, 4]);
    const body = bodies[(figure * 2 + row) % bodies.length];
    body?.[1].push([x, y + 5, 6, 3], [x, y + 8, 2, 2], [x + 4, y + 8, 2, 2]);
  }
  return [...bodies, [faded ? colour.muted : mapColour.heads, heads]];
}

function livePlace({ level, count, faded, figures, others, behind }: LiveLook): Layer[] {
  const { fill, ink, unlit } = mapColour.pins[level][faded ? 'faded' : 'fresh'];
  const digits = String(count);
  const width = BARS_WIDTH + textWidth(digits) + 20;
  const left = -width / 2;
  const bubble: Rect = [left, BUBBLE_TOP, width, BUBBLE_HEIGHT];
  const baseline = BUBBLE_TOP + 18;
  const bars = [4, 8, 12].map((tall, bar): Rect => [left + 7 + bar * 6, baseline - tall, 4, tall]);
  const lit = LEVEL_LOOKS[level].bars;

  const cards = behind.flatMap((tint, at): Layer[] => {
    const rise = (behind.length - at) * 2 * PIXEL;
    const card: Rect = [left + rise, BUBBLE_TOP - rise, width - 2 * rise, BUBBLE_HEIGHT];
    return [
      [colour.base, box(grown(card, 1))],
      [tint, box(card)],
    ];
  });
  const more = `+${short(others)}`;
  const badge: Rect = [width / 2 - 6, -16, textWidth(more) + 8, 16];
  return [
    ...cards,
    ...partyCrowd(figures, BUBBLE_TOP - behind.length * 2 * PIXEL, faded),
    [colour.base, [...box(grown(bubble, 1)), ...TAIL.map((step) => grown(step, 1))]],
    [fill, [...box(bubble), ...TAIL]],
    [unlit, bars.slice(lit)],
    [ink, [...bars.slice(0, lit), ...text(digits, left + BARS_WIDTH + 13, baseline - TEXT_HEIGHT)]],
    ...(others > 0 ? [...tile(badge), [colour.text, centredText(more, badge)] as Layer] : []),
  ];
}

function layersOf(look: PinLook): Layer[] {
  if (look.kind === 'live') return livePlace(look);
  return look.kind === 'group' ? greyGroup(look.size) : greyPlace(look.of);
}

function framed(key: string, drawn: Layer[]): PinArt {
  const layers = drawn.filter(([, rects]) => rects.length > 0);
  const { left, top, right, bottom } = boundsAround(
    layers.flatMap(([, rects]) =>
      rects.flatMap(([x, y, width, height]) => [
        { x, y },
        { x: x + width, y: y + height },
      ]),
    ),
  );
  return { key, layers, frame: [left, top, right - left, bottom - top] };
}

export const USER_ART = framed('user', [
  // Wide enough to show around a pin that stands on it.
  [mapColour.userHalo, disc(20)],
  [colour.action, disc(10)],
  [mapColour.user, disc(6)],
]);

const MOST_KEPT = 2000;
const kept = new Map<string, PinArt>();

/** Equal looks give the same object, so an unchanged pin is not drawn again. */
export function artFor(look: PinLook): PinArt {
  const key = Object.values(look).join(' ');
  if (kept.size > MOST_KEPT) kept.clear();
  const art = kept.get(key) ?? framed(key, layersOf(look));
  kept.set(key, art);
  return art;
}
