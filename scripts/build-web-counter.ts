import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { MODELS } from '@crowd/counter';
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

  const { models, wasm } = CHECKOUT_FOLDERS;
  await buildModels(models, process.env.MODEL_FILE);
  const files = [
    ...Object.values(MODELS).map(({ file }) => join(models, file)),
    ...RUNTIMES.flatMap((name) => [join(wasm, `${name}.js`), join(wasm, `${name}.wasm`)]),
  ];
  for (const file of files) {
    const bytes = readFileSync(file);
    writeFileSync(join(folder, basename(file)), bytes);
    writeFileSync(join(folder, `${basename(file)}.gz`), gzipSync(bytes));
  }
  for (const notice of ['NOTICE.md', 'LICENSE-APACHE-2.0']) {
    copyFileSync(join(models, '..', notice), join(folder, notice));
  }
}
