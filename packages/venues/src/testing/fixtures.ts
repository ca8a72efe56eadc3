import { CITIES, offsetByMetres } from '@crowd/core';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { readBatch } from '../batch';

// Every venue in these tests is made up, apart from the names of chains.

/** So many metres north of the centre of Bengaluru. */
export const spot = (metres = 0) => offsetByMetres(CITIES.BLR.centre, metres);

const pointAt = ({ lat, lng }) => ({ type: 'Point', coordinates: [lng, lat] });

export const feature = (properties, position = spot()) => ({
  type: 'Feature',
  geometry: pointAt(position),
  properties,
});

export const osmFeature = (id, name, position = spot(), tags = {}) =>
  feature({ '@id': `node/${id}`, amenity: 'cafe', name, ...tags }, position);

export const overtureFeature = (id, name, position = spot(), more = {}) =>
  feature({ id, names: { primary: name }, taxonomy: { primary: 'cafe' }, ...more }, position);

export const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });

/** A folder that lasts for one test file. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'crowd-venues-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const write = (name, content) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const read = (name, content) => readBatch([write(name, content)]);
  const recordsOf = async (...features) =>
    (await read('features.geojson', collection(...features))).records;
  return { folder, write, read, recordsOf };
}
