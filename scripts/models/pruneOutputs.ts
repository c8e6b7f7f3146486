import { range } from 'd3-array';
import { ByteBuffer } from 'flatbuffers';

// Field numbers in the TensorFlow Lite schema.
const MODEL = { subgraphs: 2 };
const SUBGRAPH = { outputs: 2, operators: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };

/** Cuts a .tflite model down to some of its outputs, and drops the operators that only fed the others. */
export function pruneOutputs(model: Uint8Array, keptOutputs: number[]): Uint8Array {
  const file = new ByteBuffer(Uint8Array.from(model));
  const fieldOf = (table: number, field: number): number => table + file.__offset(table, 4 + 2 * field);
  const slotsOf = (vector: number): number[] =>
    range(file.__vector_len(vector)).map((i) => file.__vector(vector) + 4 * i);
  const integersOf = (vector: number): number[] => slotsOf(vector).map((slot) => file.readInt32(slot));
  const tablesOf = (vector: number): number[] => slotsOf(vector).map((slot) => file.__indirect(slot));
  const rewrite = (vector: number, items: number[], encode: (item: number, slot: number) => number): void => {
    const slots = slotsOf(vector);
    items.forEach((item, i) => file.writeInt32(slots[i], encode(item, slots[i])));
    file.writeInt32(file.__indirect(vector), items.length);
  };

  const [graph] = tablesOf(fieldOf(file.__indirect(0), MODEL.subgraphs));
  const outputsField = fieldOf(graph, SUBGRAPH.outputs);
  const operatorsField = fieldOf(graph, SUBGRAPH.operators);
  const outputs = keptOutputs.map((position) => integersOf(outputsField)[position]);

  const needed = new Set(outputs);
  const operators: number[] = [];
  for (const operator of tablesOf(operatorsField).reverse()) {
    if (!integersOf(fieldOf(operator, OPERATOR.outputs)).some((tensor) => needed.has(tensor))) continue;
    for (const tensor of integersOf(fieldOf(operator, OPERATOR.inputs))) needed.add(tensor);
    operators.unshift(operator);
  }

  rewrite(outputsField, outputs, (tensor) => tensor);
  rewrite(operatorsField, operators, (table, slot) => table - slot);
  return file.bytes();
}
