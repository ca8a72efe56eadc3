import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { Environment, getGlobalLiteRtPromise } from '@litertjs/core';
import { loadLiteRt, loadModels } from '../litert';
import type { RunModelAsync } from '../observe';

export interface CounterFolders {
  models: string;
  wasm: string;
}

/** Runs LiteRT's Emscripten script as a worker would, and hands it the WASM beside it. */
function importScripts(script: string): void {
  const source = `${readFileSync(script, 'utf8')}\nreturn ModuleFactory;`;
  const evaluate = compileFunction(source, ['require', '__dirname'], { filename: script });
  const factory = evaluate(createRequire(script), resolve(script, '..'));
  const wasmBinary = readFileSync(script.replace(/\.js$/, '.wasm'));
  const printErr = (line: string): void => {
    if (!/^(INFO|WARNING):/.test(line)) console.error(line);
  };
  Object.assign(globalThis, { ModuleFactory: () => factory({ wasmBinary, printErr }) });
}

/** LiteRT.js is written for browsers, so Node poses as a worker without a GPU. */
function startRuntime(wasmFolder: string): Promise<unknown> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  const createEnvironment = Environment.create.bind(Environment);
  Environment.create = () => createEnvironment({ webGpuDevice: null });
  return loadLiteRt(resolve(wasmFolder));
}

export async function loadCounter(folders: CounterFolders): Promise<RunModelAsync> {
  await (getGlobalLiteRtPromise() ?? startRuntime(folders.wasm));
  return loadModels((file) => readFile(join(folders.models, file)));
}
