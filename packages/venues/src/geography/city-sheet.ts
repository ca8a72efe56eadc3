import type { LatLng } from '@crowd/core';

/** A city's geography as it is written down. Points are "latitude longitude", separated by commas. */
export interface CitySheet {
  otherNames: string[];
  /** One ring, not closed. */
  outline: string;
  /** The going-out districts, best known first. A line is "name, other names | anchor points". */
  mainAreas: string;
  otherAreas: string;
}

export interface Area {
  name: string;
  /** Other spellings, and the streets and landmarks that people use for the same area. */
  otherNames: string[];
  /** A going-out district, which a map labels before the rest. */
  isMain: boolean;
  /** Where its label goes. */
  centre: LatLng;
  /** A point belongs to the area with the nearest anchor, so a long area has several. */
  anchors: LatLng[];
}

export interface CityGeography {
  otherNames: string[];
  outline: LatLng[];
  /** In the order to label them: the main districts come first. */
  areas: Area[];
}

export function readCitySheet(sheet: CitySheet): CityGeography {
  return {
    otherNames: sheet.otherNames,
    outline: readPoints(sheet.outline),
    areas: [...readAreas(sheet.mainAreas, true), ...readAreas(sheet.otherAreas, false)],
  };
}

function readAreas(table: string, isMain: boolean): Area[] {
  return splitOn('\n', table).map((line) => {
    const [names = '', points = ''] = splitOn('|', line);
    const [name, ...otherNames] = splitOn(',', names);
    const anchors = readPoints(points);
    const [centre] = anchors;
    if (!name || !centre) throw new Error(`An area needs a name and an anchor: "${line}"`);
    return { name, otherNames, isMain, centre, anchors };
  });
}

function readPoints(text: string): LatLng[] {
  return splitOn(',', text).map((pair) => {
    const [lat, lng] = splitOn(' ', pair);
    return { lat: Number(lat), lng: Number(lng) };
  });
}

function splitOn(separator: string, text: string): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}
