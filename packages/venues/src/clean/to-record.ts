import { cityAt } from '../geography';
import { weeklyHours } from '../hours';
import type { Problem, SourceRow } from '../read/row';
import { recordKey, toTheMetre, type VenueRecord } from '../record';
import { fold } from '../text';
import { classify } from './classify';
import { SAYS_CLOSED } from './name-clues';
import { cleanNames, tidy } from './names';

const MAX_LABEL_LENGTH = 60;

const shortLabel = (text: string | null | undefined): string | null => {
  const label = tidy(text ?? '');
  return label && label.length <= MAX_LABEL_LENGTH ? label : null;
};

/** The venue that a row describes, or why it describes none. */
export function toRecord(row: SourceRow): VenueRecord | Problem {
  if (row.problem) return row.problem;
  if (!row.position) return { reason: 'no_position' };
  const { lat, lng } = toTheMetre(row.position);
  const city = cityAt({ lat, lng });
  if (!city) {
    const isSwapped = cityAt({ lat: lng, lng: lat }) !== null;
    return {
      reason: isSwapped ? 'swapped' : 'outside',
      detail: `latitude ${lat}, longitude ${lng}`,
    };
  }
  if (row.exported) return { ...row.exported, city };

  const [rawName] = row.names;
  if (!rawName) return { reason: 'no_name' };
  if (SAYS_CLOSED.test(fold(tidy(rawName)))) return { reason: 'closed' };
  const names = cleanNames(city, row.names);
  if (!names) return { reason: 'empty_name' };
  const category = classify(row, names.name);
  if (typeof category !== 'string') return category;

  const { source } = row;
  const identity = { ...names, lat, lng, sourceId: shortLabel(row.sourceId) };
  return {
    ...identity,
    key: recordKey(source, identity),
    source,
    pin: source,
    category,
    city,
    area: null,
    branch: shortLabel(row.branch ?? names.branch),
    floor: shortLabel(row.floor),
    hours: row.hours ? weeklyHours(row.hours) : null,
    date: row.date ?? null,
  };
}
