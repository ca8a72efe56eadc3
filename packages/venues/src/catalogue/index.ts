export { type CatalogueEntry, type PositionSource } from './entry';
export { CatalogueError, readCatalogue } from './read-catalogue';
