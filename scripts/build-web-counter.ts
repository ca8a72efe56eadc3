import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MODEL_NAMES, MODELS } from '@crowd/counter';
import { buildModels, CHECKOUT_FOLDERS } from '@crowd/counter/model-build';
import { build } from 'esbuild';

/** LiteRT takes the second where a browser lacks relaxed SIMD, as Safari does. */
const RUNTIMES = ['litert_wasm_internal', 'litert_wasm_compat_internal'];

/** Fills `folder` with the counter's worker and all that it loads, so no other host is needed. */
export async function buildWebCounter(app: string, folder: string): Promise<void> {
  await build({
    entryPoints: [join(app, 'src/lib/camera/counter-worker.ts')],
    outfile: join(folder, 'worker.js'),
    bundle: true,
    minify: true,
  });

  await buildModels(CHECKOUT_FOLDERS.models, process.env.MODEL_FILE);
  for (const { file } of MODEL_NAMES.map((name) => MODELS[name])) {
    copyFileSync(join(CHECKOUT_FOLDERS.models, file), join(folder, file));
  }
  for (const file of RUNTIMES.flatMap((runtime) => [`${runtime}.js`, `${runtime}.wasm`])) {
    const bytes = readFileSync(join(CHECKOUT_FOLDERS.wasm, file));
    writeFileSync(join(folder, file), bytes);
    writeFileSync(join(folder, `${file}.gz`), gzipSync(bytes));
  }
}
