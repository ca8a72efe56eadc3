export type { Area, CityGeography } from './city-sheet';
export { GEOGRAPHY } from './geography';
export { areaAt, cityAt } from './locate';
