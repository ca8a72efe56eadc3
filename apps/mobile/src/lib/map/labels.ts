import { isWithin, type Bounds, type Point } from './camera';
import type { CityShapes } from './city-shapes';
import { USER_ART } from './pin-art';
import type { Pin } from './pins';
import { grown, type Rect } from './pixel-shapes';
import type { Ring } from './rings';

/** From these zooms there is room for the lesser areas' names, and for grey places' names. */
const LESSER_AREAS_ZOOM = 11.5;
const PLACE_NAMES_ZOOM = 14.5;
export const LABEL_HEIGHT = 18;
/** Packed edge to edge, the lesser areas' names would drown the pins. */
const AREA_SPACING = 22;
const WIDEST_NAME = 124;
/** Generous for the typeface: text cannot be measured before it is drawn. */
const LETTER_WIDTH = { district: 10.5, area: 7.2, ring: 7, place: 7, live: 7.4 };
/** Where an area's name may move, in screen points, to clear a pin. */
const NUDGES = [0, 24, -24, 46, -50];
/** Moved further than this on the plane, about 2.5 km, it would name the wrong area. */
const FURTHEST_NUDGE = 0.017;

export interface Label {
  key: string;
  at: Point;
  text: string;
  kind: keyof typeof LETTER_WIDTH;
  width: number;
  /** From the point to the label's top edge, in screen points. */
  drop: number;
}

interface Features {
  areas: CityShapes['areas'];
  pins: readonly Pin[];
  rings: readonly Ring[];
  user: Point | null;
}

function overlaps(a: Rect, b: Rect): boolean {
  return a[0] < b[0] + b[2] && b[0] < a[0] + a[2] && a[1] < b[1] + b[3] && b[1] < a[1] + a[3];
}

/** The names that fit among the pins: live places', then districts', then the rest. */
export function labelsFor(
  { areas, pins, rings, user }: Features,
  bounds: Bounds,
  zoom: number,
): Label[] {
  const scale = 2 ** zoom;
  const nudges = NUDGES.filter((by) => Math.abs(by) <= Math.max(24, FURTHEST_NUDGE * scale));
  const labels: Label[] = [];
  const marks = user ? [...pins, { ...user, art: USER_ART }] : pins;
  const taken = marks.map(({ x, y, art: { frame } }): Rect => {
    return [x * scale + frame[0], y * scale + frame[1], frame[2], frame[3]];
  });

  const place = (
    key: string,
    text: string,
    kind: Label['kind'],
    at: Point,
    drop: number,
  ): boolean => {
    const natural = text.length * LETTER_WIDTH[kind] + 10;
    const width = kind === 'place' || kind === 'live' ? Math.min(WIDEST_NAME, natural) : natural;
    const rect: Rect = [at.x * scale - width / 2, at.y * scale + drop, width, LABEL_HEIGHT];
    const isClear = rect[1] > bounds.top * scale && rect[1] + LABEL_HEIGHT < bounds.bottom * scale;
    if (!isClear || taken.some((other) => overlaps(rect, other))) return false;
    taken.push(kind === 'area' ? grown(rect, AREA_SPACING) : rect);
    labels.push({ key, text, kind, width, drop, at });
    return true;
  };
  const namePins = (kind: 'live' | 'place'): void => {
    for (const pin of pins) {
      if (!pin.name || Boolean(pin.tint) !== (kind === 'live')) continue;
      place(pin.id, pin.name, kind, pin, pin.art.frame[1] + pin.art.frame[3] + 0.5);
    }
  };
  const nameAreas = (kind: 'district' | 'area'): void => {
    for (const { name, isMain, spots } of areas) {
      if (isMain !== (kind === 'district')) continue;
      spots
        .filter((spot) => isWithin(spot, bounds))
        .some((spot) => nudges.some((by) => place(name, name, kind, spot, by - LABEL_HEIGHT / 2)));
    }
  };

  if (zoom >= PLACE_NAMES_ZOOM - 1) namePins('live');
  nameAreas('district');
  if (zoom >= PLACE_NAMES_ZOOM) namePins('place');
  if (zoom >= LESSER_AREAS_ZOOM) nameAreas('area');
  for (const ring of rings) {
    [ring.radius, -ring.radius - LABEL_HEIGHT].some((drop) =>
      place(ring.text, ring.text, 'ring', ring, drop),
    );
  }
  return labels;
}
