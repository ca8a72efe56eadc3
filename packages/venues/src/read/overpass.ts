import type { LatLng } from '@crowd/core';
import { osmIdOf } from './ids';
import { dateOf, isObject, listOf, objectOf, textOf, type JsonObject } from './json-values';
import { hasOsmKind, readOsmTags } from './osm-tags';
import { centreOf, positionOf } from './positions';
import { RefusedFile, unreadableRow, type SourceRow } from './row';

/** Reads a reply to `out center`, `out geom`, `out bb`, or `out; >; out skel`. */
export function readOverpass(reply: JsonObject): SourceRow[] {
  // Overpass answers 200 with whatever it had when it ran out of time or memory.
  const remark = textOf(reply.remark);
  if (remark?.includes('error')) throw new RefusedFile(`Overpass cut its reply short: ${remark}`);

  const elements = listOf(reply.elements);
  const byId = new Map(elements.filter(isObject).map((element) => [idOf(element), element]));
  const date = dateOf(objectOf(reply.osm3s).timestamp_osm_base);
  return elements.flatMap((element, index) => {
    if (!isObject(element)) return unreadableRow(`element ${index + 1}`, 'not an object');
    const tags = objectOf(element.tags);
    // The corners and doors of a building are not rows of their own.
    if (!hasOsmKind(tags) && !tags.name) return [];
    const sourceId = idOf(element);
    const where = sourceId ?? `element ${index + 1}`;
    return { ...readOsmTags(tags), where, sourceId, date, position: locate(element, byId) };
  });
}

function idOf({ type, id }: JsonObject): string | null {
  return osmIdOf(`${textOf(type)}/${textOf(id)}`);
}

function pointOf(value: unknown): LatLng | null {
  const { lat, lon } = objectOf(value);
  return positionOf(lat, lon);
}

function locate(element: JsonObject, byId: Map<string | null, JsonObject>): LatLng | null {
  const ownPoints = (part: JsonObject): (LatLng | null)[] => [
    pointOf(part),
    ...listOf(part.geometry).map(pointOf),
    ...listOf(part.nodes).map((id) => pointOf(byId.get(idOf({ type: 'node', id })))),
  ];
  const members = listOf(element.members).map(objectOf);
  const listed = members.map(({ type, ref }) => objectOf(byId.get(idOf({ type, id: ref }))));
  const { minlat, minlon, maxlat, maxlon } = objectOf(element.bounds);
  return (
    pointOf(element.center) ??
    centreOf([positionOf(minlat, minlon), positionOf(maxlat, maxlon)]) ??
    centreOf([element, ...members, ...listed].flatMap(ownPoints))
  );
}
