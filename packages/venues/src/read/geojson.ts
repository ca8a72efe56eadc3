import { readExported } from '../export';
import { findColumns, readCells } from './columns';
import { osmIdOf } from './ids';
import { dateOf, isObject, objectOf, textOf, type JsonObject } from './json-values';
import { hasOsmKind, readOsmTags } from './osm-tags';
import { readOverturePlace } from './overture';
import { centreOfGeometry } from './positions';
import { unreadableRow, type SourceRow } from './row';

/** Reads a feature from overpass-turbo, osmium, Overture, `venues export` or a plain list. */
export function readFeature(feature: unknown, where: string, fileDate?: string): SourceRow {
  if (!isObject(feature) || feature.type !== 'Feature') {
    return unreadableRow(where, 'not a GeoJSON feature');
  }
  const properties = objectOf(feature.properties);
  const position = centreOfGeometry(feature.geometry);
  const id = textOf(feature.id) ?? textOf(properties.id);
  if (isObject(properties.names) || ('confidence' in properties && !properties.name)) {
    return { ...readOverturePlace(id, properties), where, position };
  }

  const tags = isObject(properties.tags) ? properties.tags : properties;
  if (hasOsmKind(tags) || '@id' in properties) {
    const date = fileDate ?? dateOf(properties['@date'] ?? properties['@timestamp']);
    return { ...readOsmTags(tags), where, position, date, sourceId: osmIdIn(properties, id) };
  }

  const columns = findColumns(Object.keys(properties));
  const values = Object.values(properties);
  const row = readCells((column) => textOf(values[columns[column] ?? -1]));
  return { ...row, where, position, exported: readExported(properties, position) };
}

function osmIdIn(properties: JsonObject, featureId: string | undefined): string | null {
  const id = textOf(properties['@id']) ?? textOf(properties.id);
  const type = textOf(properties['@type']) ?? textOf(properties.type);
  return osmIdOf(id) ?? osmIdOf(`${type}/${id}`) ?? osmIdOf(featureId);
}
