import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { CounterFolders } from '../node/load-counter';

export { buildModels } from './build-models';
export { readPublishedModel } from './published-model';
export { rewriteModel } from './rewrite';

/** Where a checkout keeps the built models and LiteRT's WASM. */
export const CHECKOUT_FOLDERS: CounterFolders = {
  models: fileURLToPath(new URL('../../build', import.meta.url)),
  wasm: join(dirname(createRequire(import.meta.url).resolve('@litertjs/core')), '..', 'wasm'),
};
