import { type LiteRt, loadLiteRt, Tensor } from '@litertjs/core';
import { discard } from '../frames/memory';
import type { Model, ModelKey, ModelLoader } from './types';

export type AssetKey = ModelKey | 'runtime';

/** Every model takes a 256 px square of red, green and blue. */
export const MODEL_INPUT_LENGTH = 3 * 256 * 256;

async function startRuntime(wasmBinary: Uint8Array): Promise<LiteRt> {
  // LiteRT would fetch its glue script and WASM. The build has put the glue ahead of this bundle.
  Object.assign(globalThis, {
    importScripts: (): void => undefined,
    Module: { wasmBinary, printErr: (): void => undefined },
  });
  // It would also open a WebGPU device, which these models never use.
  Object.defineProperty(navigator, 'gpu', { value: undefined });
  const runtime = await loadLiteRt('bundled.js');
  discard(wasmBinary);
  return runtime;
}

async function compile(runtime: LiteRt, bytes: Uint8Array): Promise<Model> {
  const model = await runtime.loadAndCompile(bytes, { accelerator: 'wasm' });
  discard(bytes);
  const [{ shape }] = model.getInputDetails();
  return async (values) => {
    const input = new Tensor(values, shape);
    const outputs = await model.run([input]);
    const results = outputs.map((output) => output.toTypedArray() as Float32Array);
    for (const tensor of [input, ...outputs]) tensor.delete();
    return results;
  };
}

/** Starts LiteRT and compiles each model when it is first asked for. */
export function modelLoader(readAsset: (key: AssetKey) => Promise<Uint8Array>): ModelLoader {
  let runtime: Promise<LiteRt> | undefined;
  const models: Partial<Record<ModelKey, Promise<Model>>> = {};
  return (key) => {
    runtime ??= readAsset('runtime').then(startRuntime);
    return (models[key] ??= Promise.all([runtime, readAsset(key)]).then((parts) => compile(...parts)));
  };
}
