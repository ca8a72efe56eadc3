import { loadAndCompile, Tensor } from '@litertjs/core';
import { MODEL_NAMES, type ModelName, type ModelOutputs, MODELS } from './models';
import type { RunModelAsync } from './observe';

// The caller starts the runtime first, since a web worker and Node find its WASM differently.
export { loadLiteRt } from '@litertjs/core';

/** Compiles one model file on the CPU. */
export async function compileModel(
  file: Uint8Array,
): Promise<(rgb: Uint8Array<ArrayBuffer>) => Promise<ModelOutputs>> {
  const model = await loadAndCompile(file, { accelerator: 'wasm' });
  const { shape } = model.getInputDetails()[0]!;
  return async (rgb) => {
    // Tensors live in WASM memory, which no garbage collector frees.
    const tensors = [new Tensor(rgb, shape)];
    try {
      const outputs = await model.run(tensors[0]!);
      tensors.push(...outputs);
      return outputs.map((output) => output.toTypedArray().buffer);
    } finally {
      for (const tensor of tensors) tensor.delete();
    }
  };
}

/** Compiles every model, given a way to read one by its file name. */
export async function loadModels(
  readFile: (file: string, name: ModelName) => Promise<Uint8Array>,
): Promise<RunModelAsync> {
  const models = await Promise.all(
    MODEL_NAMES.map(async (name) => compileModel(await readFile(MODELS[name].file, name))),
  );
  return (name, rgb) => models[MODEL_NAMES.indexOf(name)]!(rgb);
}
