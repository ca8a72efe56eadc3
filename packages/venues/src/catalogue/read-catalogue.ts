import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CITIES, type City, CITY_CODES } from '@crowd/core';
import { CsvError, parse } from 'csv-parse/sync';
import { type CatalogueEntry, COLUMNS, entrySchema } from './entry';

/** A mistake in a catalogue file. The message names the file, the line and the cause. */
export class CatalogueError extends Error {
  override name = 'CatalogueError';
}

interface Row {
  line: number;
  cells: Record<string, string>;
}

/** Reads a folder that holds one file per city: bengaluru.csv, delhi.csv and so on. */
export function readCatalogue(folder: string): CatalogueEntry[] {
  const firstUses = new Map<string, string>();
  return CITY_CODES.flatMap((city) => {
    const file = join(folder, catalogueFileName(city));
    const schema = entrySchema(city);
    return readRows(file).map(({ line, cells }) => {
      const where = `${file}, line ${line}`;
      const { data: entry, error } = schema.safeParse(cells);
      if (error) {
        const causes = error.issues.map(({ path, message }) => {
          const column = String(path[0]);
          return `${column} "${cells[column]}" ${message}`;
        });
        throw new CatalogueError(`${where}: ${causes.join('; ')}`);
      }
      for (const id of [entry.key, entry.sourceId]) {
        if (id === null) continue;
        const firstUse = firstUses.get(id);
        if (firstUse) throw new CatalogueError(`${where}: "${id}" is already used in ${firstUse}`);
        firstUses.set(id, where);
      }
      return entry;
    });
  });
}

export function catalogueFileName(city: City): string {
  return `${CITIES[city].name.toLowerCase()}.csv`;
}

function readRows(file: string): Row[] {
  const bytes = readFileSync(file);
  if (bytes.length === 0) throw new CatalogueError(`${file}: the file is empty`);
  if (!isUtf8(bytes)) throw new CatalogueError(`${file}: save it as "CSV UTF-8"`);
  try {
    return parse<Row, Row['cells']>(bytes, {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: (header) => checkHeader(file, header),
      on_record: (cells, { lines }) => ({ line: lines, cells }),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_RECORD_INCONSISTENT_COLUMNS'
        ? `a row needs ${COLUMNS.length} cells, and text that holds a comma needs double quotes`
        : error.message;
    throw new CatalogueError(`${file}, line ${String(error.lines)}: ${cause}`);
  }
}

function checkHeader(file: string, header: string[]): string[] {
  const missing = COLUMNS.filter((column) => !header.includes(column));
  if (missing.length === 0) return header;
  throw new CatalogueError(
    `${file}, line 1: the header, separated by commas, lacks ${missing.join(', ')}`,
  );
}
