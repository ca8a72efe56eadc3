import { dateOf, listOf, objectOf, textOf, textsOf, type JsonObject } from './json-values';
import type { Problem, SourceRow } from './row';

/** Below this, Overture itself thinks that the place more likely does not exist. */
const MIN_CONFIDENCE = 0.5;

type OvertureFacts = Omit<SourceRow, 'where' | 'position'>;

/** `taxonomy` and `basic_category` replace `categories`; releases have either or both. */
export function readOverturePlace(id: string | undefined, place: JsonObject): OvertureFacts {
  const names = objectOf(place.names);
  const taxonomy = objectOf(place.taxonomy);
  // Overture's tool writes a map as a list of [key, value] pairs.
  const translations = Array.isArray(names.common)
    ? names.common.map((pair) => listOf(pair)[1])
    : Object.values(objectOf(names.common));
  const dates = listOf(place.sources).map((source) => dateOf(objectOf(source).update_time));
  return {
    source: 'overture',
    sourceId: id ? `overture/${id}` : null,
    names: textsOf([names.primary, ...translations]),
    kinds: textsOf([taxonomy.primary, objectOf(place.categories).primary]).concat(
      // A broad category stands in only for a missing one: an airport lounge is a "lounge".
      taxonomy.primary || place.categories ? [] : textsOf([place.basic_category]),
    ),
    date: textsOf(dates).sort().at(-1),
    problem: doubtAbout(place),
  };
}

function doubtAbout({ operating_status, confidence }: JsonObject): Problem | undefined {
  const status = textOf(operating_status);
  if (status?.includes('closed')) return { reason: 'closed', detail: status };
  const isUnlikely = typeof confidence === 'number' && confidence < MIN_CONFIDENCE;
  return isUnlikely
    ? { reason: 'closed', detail: `confidence ${confidence.toFixed(2)}` }
    : undefined;
}
