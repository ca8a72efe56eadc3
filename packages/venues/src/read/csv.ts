import { CsvError, parse, type Options } from 'csv-parse/sync';
import { findColumns, readCells, type Column, type Columns } from './columns';
import { positionOf } from './positions';
import { RefusedFile, unreadableRow, type SourceRow } from './row';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED: Column[] = ['name', 'category', 'latitude', 'longitude'];
/** Room for a title, notes and empty rows above the header. */
const HEADER_WITHIN_ROWS = 20;
const HEADER_WITHIN_CHARACTERS = 20_000;

const LENIENT: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

interface Header {
  delimiter: string;
  index: number;
  width: number;
  columns: Columns;
}

export function readCsv(text: string): SourceRow[] {
  const header = findHeader(text);
  const table = parseTable(text, header.delimiter);
  if (!/[\r\n]$/.test(text)) refuseIfCutShort(table, header);
  const headings = table[header.index]?.join();
  return table.flatMap((cells, index) => {
    const isData = index > header.index && cells.join('').trim() && cells.join() !== headings;
    return isData ? readRow(cells, `row ${index + 1}`, header) : [];
  });
}

function findHeader(text: string): Header {
  const lines = text.slice(0, HEADER_WITHIN_CHARACTERS);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = {
      ...LENIENT,
      delimiter,
      to: HEADER_WITHIN_ROWS,
      skip_records_with_error: true,
    };
    return parse(lines, options).map((cells, index) => {
      const columns = findColumns(cells);
      const missing = REQUIRED.filter((column) => columns[column] === undefined);
      return { delimiter, index, width: cells.length, columns, missing };
    });
  });
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  if (best?.missing.length === 0) return best;
  throw new RefusedFile(
    best && best.missing.length < REQUIRED.length
      ? `the header in row ${best.index + 1} has no column for ${best.missing.join(' or ')}`
      : `no header row names the columns ${REQUIRED.join(', ')}`,
  );
}

function parseTable(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...LENIENT, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new RefusedFile(`row ${row} opens a quote that never closes; is the file cut short?`);
  }
}

/** With no final line break, a last row that lacks cells or digits is where a copy stopped. */
function refuseIfCutShort(table: string[][], { columns, index }: Header): void {
  const last = table.at(-1) ?? [];
  if (table.length - 1 === index || !last.join('').trim()) return;
  const at = [columns.latitude ?? 0, columns.longitude ?? 0];
  const [earlier = 0, later = 0] = at
    .sort((a, b) => a - b)
    .map((column) => /[.,](\d*)/.exec(last[column] ?? '')?.[1]?.length ?? 0);
  const lacksCells = REQUIRED.some((column) => (columns[column] ?? 0) >= last.length);
  // Two decimals place a pin only to a kilometre.
  const lacksDigits = at[1] === last.length - 1 && later <= 2 && earlier - later >= 3;
  if (!lacksCells && !lacksDigits) return;
  throw new RefusedFile(
    `the file is cut short in row ${table.length}; if that row is whole, end it with a line break`,
  );
}

function readRow(cells: string[], where: string, { columns, width }: Header): SourceRow {
  if (cells.slice(width).join('').trim()) {
    const cause = 'put quotes round any value that holds a separator or a decimal comma';
    return unreadableRow(where, `${cells.length} cells under ${width} headings; ${cause}`);
  }
  const cell = (column: Column): string | undefined =>
    cells[columns[column] ?? -1]?.trim() || undefined;
  const [lat, lng] = [cell('latitude'), cell('longitude')];
  const position = positionOf(lat, lng);
  const row = { ...readCells(cell), where, position };
  if (position) return row;
  const detail = `latitude "${lat ?? ''}", longitude "${lng ?? ''}"; use degrees such as 12.9716`;
  return { ...row, problem: { reason: 'no_position', detail } };
}
