import { CITIES, offsetByMetres } from '@crowd/core';

export const NOW = Date.parse('2027-01-08T13:30:00Z');

/** A fictional café with no count, so many metres north and east of Bengaluru's centre. */
export function listedPlace(id, north = 0, east = 0, rest = {}) {
  return {
    id,
    name: `Place ${id}`,
    category: 'cafe',
    city: 'BLR',
    area: 'Test Area',
    ...offsetByMetres(CITIES.BLR.centre, north, east),
    version: 0,
    level: 'unknown',
    medianCount: null,
    lastCount: null,
    lastCountAt: null,
    ...rest,
  };
}

export function counted(level, count, at = NOW, version = 1) {
  const lastCountAt = new Date(at).toISOString();
  return { version, level, medianCount: count, lastCount: count, lastCountAt };
}
