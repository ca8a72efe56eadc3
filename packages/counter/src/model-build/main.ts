import { relative } from 'node:path';
import { buildModels, CHECKOUT_FOLDERS } from './index';

try {
  const written = await buildModels(CHECKOUT_FOLDERS.models, process.env.MODEL_FILE);
  // Standard output belongs to whichever command this runs before.
  for (const path of written) console.error(`Built ${relative('.', path)}`);
} catch (error) {
  console.error(`The counting model was not built. ${(error as Error).message}`);
  process.exitCode = 1;
}
