import type { City } from '@crowd/core';
import { BENGALURU } from './cities/bengaluru';
import { DELHI } from './cities/delhi';
import { GOA } from './cities/goa';
import { GURGAON } from './cities/gurgaon';
import { MUMBAI } from './cities/mumbai';
import { type CityGeography, readCitySheet } from './city-sheet';

/** Positions © OpenStreetMap contributors, Overture Maps Foundation and DataMeet: see NOTICE.md. */
export const GEOGRAPHY: Record<City, CityGeography> = {
  BLR: readCitySheet(BENGALURU),
  DEL: readCitySheet(DELHI),
  GGN: readCitySheet(GURGAON),
  BOM: readCitySheet(MUMBAI),
  GOA: readCitySheet(GOA),
};
