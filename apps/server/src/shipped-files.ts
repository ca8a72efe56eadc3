import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// The package keeps the repository's layout, and its bundle sits as deep as this file does.
const fromRoot = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

const liteRtEntry = createRequire(import.meta.url).resolve('@litertjs/core');

/** Folders that ship beside the code. */
export const shippedFiles = {
  catalogue: fromRoot('packages/venues/catalogue'),
  models: fromRoot('packages/counter/build'),
  wasm: join(dirname(liteRtEntry), '../wasm'),
  webApp: fromRoot('apps/mobile/dist'),
};
