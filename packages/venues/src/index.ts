export { readBatch, type Batch, type RowLabel } from './batch';
export { exportedId, toGeoJson } from './export';
export { catalogueRecord } from './from-catalogue';
export { factsOf } from './merge/facts';
export { Register, type Outcome, type Venue } from './merge/register';
export { RefusedFile, SKIP_REASONS } from './read/row';
export type { PlaceFacts, VenueRecord } from './record';
export { PlaceSearch, type Searchable } from './search/place-search';
export { squash } from './text';
