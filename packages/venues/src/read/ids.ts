const OSM_TYPES = { n: 'node', w: 'way', r: 'relation' } as const;
const OSM_ID = /^(?:osm[:/])?(n|w|r|node|way|relation)[/ ]?(\d{1,15})$/;
const OSMIUM_AREA_ID = /^a(\d{1,15})$/;

/** "node/123" from any spelling of an OpenStreetMap id, osmium's "n123" and "a246" included. */
export function osmIdOf(id: string | undefined): string | null {
  const [, type, number] = OSM_ID.exec(id ?? '') ?? [];
  if (type) return `${OSM_TYPES[type[0] as keyof typeof OSM_TYPES]}/${number}`;
  const area = Number(OSMIUM_AREA_ID.exec(id ?? '')?.[1]);
  // osmium numbers an area twice its way's id, or twice its relation's id plus one.
  return area ? `${area % 2 ? 'relation' : 'way'}/${Math.floor(area / 2)}` : null;
}
