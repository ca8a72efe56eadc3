export { type CatalogueEntry } from './entry';
export { CatalogueError, readCatalogue } from './read-catalogue';
