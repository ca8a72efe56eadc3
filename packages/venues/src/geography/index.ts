export type { Area } from './city-sheet';
export { GEOGRAPHY } from './geography';
export { areaAt, cityAt } from './locate';
