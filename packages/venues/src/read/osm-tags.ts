import { textOf, textsOf, type JsonObject } from './json-values';
import type { SourceRow } from './row';

const NAME_TAGS = ['name', 'name:en', 'brand', 'short_name', 'loc_name', 'int_name'];
const INDIAN_NAME_TAGS = [
  'hi',
  'kn',
  'mr',
  'kok',
  'gom',
  'pa',
  'ur',
  'ta',
  'te',
  'ml',
  'gu',
  'bn',
].map((language) => `name:${language}`);
const KIND_TAGS = ['amenity', 'leisure', 'shop', 'craft', 'disused:amenity', 'disused:leisure'];

export function hasOsmKind(tags: JsonObject): boolean {
  return KIND_TAGS.some((tag) => textOf(tags[tag]));
}

type TagFacts = Omit<SourceRow, 'where' | 'sourceId' | 'position' | 'date'>;

export function readOsmTags(tags: JsonObject): TagFacts {
  const kinds = textsOf([tags.amenity, tags.leisure]).flatMap((kind) => kind.split(';'));
  const isBrewery = tags.microbrewery === 'yes' && kinds.includes('restaurant');
  const isGym = kinds.includes('sports_centre') && /\bfitness\b/.test(textOf(tags.sport) ?? '');
  const isDisused = kinds.length === 0 && (tags['disused:amenity'] ?? tags['disused:leisure']);
  const isClosed =
    isDisused || tags.disused === 'yes' || /^(closed|off)$/.test(textOf(tags.opening_hours) ?? '');
  const alternatives = textOf(tags.alt_name)?.split(';') ?? [];
  return {
    source: 'osm',
    names: textsOf([
      ...[...NAME_TAGS, ...INDIAN_NAME_TAGS].map((tag) => tags[tag]),
      ...alternatives,
    ]),
    kinds: isBrewery ? ['pub'] : isGym ? ['gym'] : kinds,
    hours: textOf(tags.opening_hours),
    floor: floorOf(textOf(tags['addr:floor']) ?? textOf(tags.level)),
    branch: textOf(tags.branch),
    cuisine: textOf(tags.cuisine),
    ...(isClosed ? { problem: { reason: 'closed' } } : {}),
  };
}

/** Levels count from 0 at the ground, as floors do in India. Of several, the first is the way in. */
function floorOf(level: string | undefined): string | undefined {
  const number = Number(/^(-?\d{1,2})(?:;|$)/.exec(level?.replace(/^G$/i, '0') ?? '')?.[1]);
  if (Number.isNaN(number)) return undefined;
  if (number <= 0) return number === 0 ? 'Ground floor' : 'Basement';
  const suffix = { one: 'st', two: 'nd', few: 'rd' }[ORDINALS.select(number) as string] ?? 'th';
  return `${number}${suffix} floor`;
}

const ORDINALS = new Intl.PluralRules('en', { type: 'ordinal' });
