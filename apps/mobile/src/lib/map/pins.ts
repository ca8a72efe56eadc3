import { freshnessOfPlace, partyPixels, type PlaceSummary } from '@crowd/core';
import { mapColour } from '@/constants/map';
import { TAP_SIZE } from '@/constants/theme';
import { describePlace } from '../place-words';
import { isLive, type LivePlace } from '../shown-places';
import type { Point } from './camera';
import { PIN_ROOM, type Cluster } from './clusters';
import { artFor, type PinArt, type PinLook } from './pin-art';
import { grown } from './pixel-shapes';

const [GREY_LAYER, CROWD_LAYER, LIVE_LAYER] = [1, 2, 3];
/** A taller stack of colours would reach the pin above. */
const MOST_BEHIND = 3;

/** What either map draws for one place or one group of them. */
export interface Pin extends Cluster {
  /** The same for as long as the group keeps its first place. */
  id: string;
  art: PinArt;
  /** For screen readers. */
  label: string;
  /** The name of the place that the pin shows; null for a grey group. */
  name: string | null;
  /** The colour of its level; null for a grey pin. */
  tint: string | null;
  /** Higher is drawn on top: live over grey, and a party's crowd under other live pins. */
  layer: number;
}

function tintOf(place: LivePlace, now: number): string {
  const isFaded = freshnessOfPlace(place, now) === 'faded';
  return mapColour.pins[place.level][isFaded ? 'faded' : 'fresh'].fill;
}

function lookOf(first: PlaceSummary, size: number, live: LivePlace[], now: number): PinLook {
  const [lead, ...rest] = live;
  if (!lead) return size > 1 ? { kind: 'group', size } : { kind: 'grey', of: first.category };
  return {
    kind: 'live',
    level: lead.level,
    count: Math.round(lead.medianCount ?? 0),
    faded: freshnessOfPlace(lead, now) === 'faded',
    figures: lead.category === 'party' ? partyPixels(lead.medianCount) : 0,
    others: size - 1,
    behind: [...new Set(rest.map((other) => tintOf(other, now)))].slice(0, MOST_BEHIND),
  };
}

/** A group wears its latest count, so a live place is never lost among grey ones. */
function pinFor(cluster: Cluster, places: readonly PlaceSummary[], now: number): Pin {
  const { members } = cluster;
  let firstIndex = Infinity;
  const live: LivePlace[] = [];
  for (let at = 0; at < members.length; at++) {
    const index = members[at] as number;
    const place = places[index] as PlaceSummary;
    if (index < firstIndex) firstIndex = index;
    if (isLive(place, now)) live.push(place);
  }
  live.sort(
    (a, b) => Number(a.lastCountAt < b.lastCountAt) - Number(a.lastCountAt > b.lastCountAt),
  );

  const first = places[firstIndex] as PlaceSummary;
  const [lead] = live;
  const shown = lead ?? (members.length === 1 ? first : null);
  const group = members.length > 1 && `${members.length} places around ${first.area}`;
  const label = [group, group && lead && `${live.length} live`, shown && describePlace(shown, now)];
  const look = lookOf(first, members.length, live, now);
  return {
    ...cluster,
    layer: look.kind !== 'live' ? GREY_LAYER : look.figures > 0 ? CROWD_LAYER : LIVE_LAYER,
    id: first.id,
    art: artFor(look),
    label: label.filter(Boolean).join(', '),
    name: shown?.name ?? null,
    tint: lead ? tintOf(lead, now) : null,
  };
}

function covers(crowd: Pin, { x, y }: Point, zoom: number): boolean {
  const [left, top, width] = grown(crowd.art.frame, PIN_ROOM.height / 4);
  const across = (x - crowd.x) * 2 ** zoom;
  const down = (y - crowd.y) * 2 ** zoom;
  return across > left && across < left + width && down > top && down < 0;
}

/** A pin for each cluster, except that grey ones hidden by a party's crowd join that party's. */
export function pinsFor(
  clusters: readonly Cluster[],
  places: readonly PlaceSummary[],
  zoom: number,
  now: number,
): Pin[] {
  let pins = clusters.map((cluster) => pinFor(cluster, places, now));
  for (const crowd of pins.filter(({ layer }) => layer === CROWD_LAYER)) {
    const hidden = pins.filter((pin) => pin.layer === GREY_LAYER && covers(crowd, pin, zoom));
    if (hidden.length === 0) continue;
    const members = [crowd, ...hidden].flatMap((pin) => pin.members);
    pins = pins
      .filter((pin) => !hidden.includes(pin))
      .map((pin) => (pin === crowd ? pinFor({ ...crowd, members }, places, now) : pin));
  }
  return pins;
}

/** The pin under a finger. A small pin answers for a thumb's width around it. */
export function pinAt(pins: readonly Pin[], touch: Point, zoom: number): Pin | undefined {
  let nearest: Pin | undefined;
  let least = Infinity;
  for (const pin of pins) {
    const [left, top, width, height] = pin.art.frame;
    const across = Math.abs((touch.x - pin.x) * 2 ** zoom - left - width / 2);
    const down = Math.abs((touch.y - pin.y) * 2 ** zoom - top - height / 2);
    const isUnder =
      across <= Math.max(width, TAP_SIZE) / 2 && down <= Math.max(height, TAP_SIZE) / 2;
    if (isUnder && across + down < least) [nearest, least] = [pin, across + down];
  }
  return nearest;
}
