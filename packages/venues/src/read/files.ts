import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { extname, join, sep } from 'node:path';
import { readCsv } from './csv';
import { readFeature } from './geojson';
import { dateOf, objectOf } from './json-values';
import { readOverpass } from './overpass';
import { RefusedFile, type SourceRow } from './row';

const MEGABYTE = 1024 * 1024;
/** A document is parsed whole, which takes about eight times its size in memory. */
export const MAX_DOCUMENT_BYTES = 100 * MEGABYTE;
/** A sequence is read line by line. Overture's every place in a city fits. */
const MAX_SEQUENCE_BYTES = 1000 * MEGABYTE;
/** Far more than any one venue's outline. */
const MAX_LINE_LENGTH = 10 * MEGABYTE;

const TABLES = ['.csv', '.tsv'];
const DOCUMENTS = ['.json', '.geojson'];
const SEQUENCES = ['.geojsonseq', '.geojsons', '.geojsonl', '.ndjson', '.jsonl'];
const EXTENSIONS = [...TABLES, ...DOCUMENTS, ...SEQUENCES];
const RECORD_SEPARATOR = '\u001e';
/** Two features on lines of their own, or the separator that osmium writes before each. */
const STARTS_A_SEQUENCE = new RegExp(`^(${RECORD_SEPARATOR}|\\{.*\\}\\r?\\n\\s*\\{)`);

const extensionOf = (path: string): string => extname(path).toLowerCase();

/** The files named, and the readable ones in the folders named. Refuses any that is too large. */
export async function listFiles(paths: string[]): Promise<string[]> {
  const files = new Set<string>();
  for (const path of paths) {
    for (const file of await refusing(path, () => filesAt(path))) files.add(file);
  }
  for (const file of files) await refusing(file, () => checkSize(file));
  return [...files];
}

async function filesAt(path: string): Promise<string[]> {
  if (!(await stat(path)).isDirectory()) return [path];
  const isHidden = (name: string): boolean => name.split(sep).some((part) => part.startsWith('.'));
  const names = (await readdir(path, { recursive: true })).filter(
    (name) => EXTENSIONS.includes(extensionOf(name)) && !isHidden(name),
  );
  if (names.length === 0) throw new RefusedFile(`the folder has no ${EXTENSIONS.join(', ')} file`);
  return names.sort().map((name) => join(path, name));
}

async function checkSize(file: string): Promise<void> {
  if (!EXTENSIONS.includes(extensionOf(file))) {
    throw new RefusedFile(`save it as one of ${EXTENSIONS.join(', ')}`);
  }
  const limit = SEQUENCES.includes(extensionOf(file)) ? MAX_SEQUENCE_BYTES : MAX_DOCUMENT_BYTES;
  const stats = await stat(file);
  if (!stats.isFile()) throw new RefusedFile('it is not an ordinary file');
  if (stats.size === 0) throw new RefusedFile('the file is empty');
  if (stats.size > limit) {
    throw new RefusedFile(`it is over the limit of ${limit / MEGABYTE} MB; split or filter it`);
  }
}

/** Passes each row of the file to `take`, or throws a RefusedFile that names the file. */
export async function readRows(file: string, take: (row: SourceRow) => void): Promise<void> {
  await refusing(file, async () => {
    if (SEQUENCES.includes(extensionOf(file))) return readSequence(file, take);
    const text = utf8().decode(await readFile(file));
    if (TABLES.includes(extensionOf(file))) return readCsv(text).forEach(take);
    if (STARTS_A_SEQUENCE.test(text)) return readSequence(file, take);
    readDocument(parseJson(text, 'it')).forEach(take);
  });
}

function readDocument(value: unknown): SourceRow[] {
  const document = objectOf(value);
  if (Array.isArray(document.elements)) return readOverpass(document);
  const features = document.type === 'Feature' ? [document] : document.features;
  if (!Array.isArray(features))
    throw new RefusedFile('it is neither GeoJSON nor an Overpass reply');
  const date = dateOf(document.timestamp);
  return features.map((feature, index) => readFeature(feature, `feature ${index + 1}`, date));
}

async function readSequence(file: string, take: (row: SourceRow) => void): Promise<void> {
  const decoder = utf8();
  let lineNumber = 0;
  const readLine = (line: string): void => {
    const where = `line ${++lineNumber}`;
    const json = line.replace(RECORD_SEPARATOR, '').trim();
    if (json) take(readFeature(parseJson(json, where), where));
  };
  let rest = '';
  for await (const chunk of createReadStream(file, { highWaterMark: MEGABYTE })) {
    const lines = (rest + decoder.decode(chunk, { stream: true })).split('\n');
    rest = lines.pop() ?? '';
    if (rest.length > MAX_LINE_LENGTH) throw new RefusedFile('it does not have a feature a line');
    lines.forEach(readLine);
  }
  readLine(rest + decoder.decode());
}

function utf8(): TextDecoder {
  return new TextDecoder('utf-8', { fatal: true });
}

function parseJson(text: string, subject: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/[\s\p{Cc}]+/gu, ' ');
    throw new RefusedFile(`${subject} is cut short or is not JSON (${cause})`);
  }
}

const SYSTEM_CAUSES = new Map([
  ['ENOENT', 'there is no such file or folder'],
  ['ENOTDIR', 'there is no such file or folder'],
  ['EACCES', 'there is no permission to read it'],
  [
    'ERR_ENCODING_INVALID_ENCODED_DATA',
    'it is not UTF-8 text; in a spreadsheet, save as "CSV UTF-8"',
  ],
]);

async function refusing<T>(path: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const cause = error instanceof RefusedFile ? message : SYSTEM_CAUSES.get(code);
    throw cause ? new RefusedFile(`${path}: ${cause}`) : error;
  }
}
