import { dirname, join } from 'node:path';
import { packageFile } from '../packageFile';

export interface GraphNode {
  name: string;
  op: string;
  input?: string[];
  attr: { strides?: { list: { i: string[] } }; alpha?: { f: number } };
}

export interface Weight {
  shape: number[];
  values: Float32Array;
}

interface GraphFile {
  modelTopology: { node: GraphNode[] };
  weightsManifest: [{ paths: [string]; weights: { name: string; shape: number[]; dtype: string }[] }];
}

function fromHalf(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 1024;
  const size = exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15);
  return bits & 0x8000 ? -size : size;
}

/** Reads a package's TensorFlow.js graph whose weights are int32, or floats stored at half precision. */
export function readTfjsGraph(path: string): { nodes: GraphNode[]; weights: Map<string, Weight> } {
  const { modelTopology, weightsManifest } = JSON.parse(packageFile(path).toString()) as GraphFile;
  const bytes = packageFile(join(dirname(path), weightsManifest[0].paths[0]));
  const weights = new Map<string, Weight>();
  let start = 0;
  for (const { name, shape, dtype } of weightsManifest[0].weights) {
    const values = new Float32Array(shape.reduce((product, size) => product * size, 1));
    for (let at = 0; at < values.length; at++) {
      values[at] =
        dtype === 'int32' ? bytes.readInt32LE(start + 4 * at) : fromHalf(bytes.readUInt16LE(start + 2 * at));
    }
    start += values.length * (dtype === 'int32' ? 4 : 2);
    weights.set(name, { shape, values });
  }
  return { nodes: modelTopology.node, weights };
}
