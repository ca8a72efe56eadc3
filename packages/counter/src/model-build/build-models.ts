import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODEL_NAMES, MODELS } from '../models';
import { readPublishedModel, sha256 } from './published-model';
import { rewriteModel } from './rewrite';

/** The build is deterministic, so these both check its output and tell when it is current. */
const BUILT_SHA256 = {
  portrait: '3e54384dcee06106b9de64e3c6886c74f389f4a61d15b0ebc553b5b634a25d19',
  landscape: 'db478109e0043fa0a87867f023db67106b4f605340206f84c8641b81651c9341',
};

/** Writes the models that `folder` lacks, and returns their paths. */
export async function buildModels(folder: string, publishedFile?: string): Promise<string[]> {
  const written: string[] = [];
  for (const name of MODEL_NAMES) {
    const path = join(folder, MODELS[name].file);
    const present = await readFile(path).catch(() => '');
    if (sha256(present) === BUILT_SHA256[name]) continue;

    const model = rewriteModel(await readPublishedModel(publishedFile), MODELS[name]);
    if (sha256(model) !== BUILT_SHA256[name]) {
      throw new Error(`The ${name} model came out with an unexpected SHA-256: ${sha256(model)}.`);
    }
    // Renamed into place, so that a bundler or a second build never reads half a file.
    const draft = `${path}.${process.pid}`;
    await mkdir(folder, { recursive: true });
    await writeFile(draft, model);
    await rename(draft, path);
    written.push(path);
  }
  return written;
}
