export { DrawnMap as CityMap } from './drawn-map';
