import { Builder } from 'flatbuffers';

// The numbers and field orders here are those of LiteRT's schema.fbs.
const TENSOR_TYPES = { float32: 0, int32: 2, int8: 9 } as const;
const OPERATORS = {
  add: { code: 0, optionsType: 11 },
  concatenate: { code: 2, optionsType: 10 },
  convolve: { code: 3, optionsType: 1 },
  maxPool: { code: 17, optionsType: 5 },
  reshape: { code: 22, optionsType: 17 },
  resizeBilinear: { code: 23, optionsType: 15 },
  pad: { code: 34, optionsType: 22 },
  leakyRelu: { code: 98, optionsType: 75 },
} as const;

export type OperatorKind = keyof typeof OPERATORS;

/** One field of a table; a table is its fields in schema order, with gaps left undefined. */
export type Field = { byte: number } | { int: number } | { float: number } | { offset: number } | undefined;

export interface Tensor {
  shape: number[];
  type: keyof typeof TENSOR_TYPES;
  data?: ArrayBufferView;
  /** For int8 data: what one step is worth, for each index of the first dimension. */
  scales?: Float32Array;
}

export interface Operator {
  kind: OperatorKind;
  inputs: Tensor[];
  output: Tensor;
  options: Field[];
}

function table(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, slot) => {
    if (!field) return;
    if ('byte' in field) builder.addFieldInt8(slot, field.byte, null);
    else if ('int' in field) builder.addFieldInt32(slot, field.int, null);
    else if ('float' in field) builder.addFieldFloat32(slot, field.float, null);
    else builder.addFieldOffset(slot, field.offset, 0);
  });
  return builder.endObject();
}

function vector(builder: Builder, data: ArrayBufferView, length = data.byteLength): Field {
  builder.startVector(data.byteLength / length, length, 16);
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  for (let at = bytes.length - 1; at >= 0; at--) builder.writeInt8(bytes[at]);
  return { offset: builder.endVector() };
}

function integers(builder: Builder, values: number[]): Field {
  return vector(builder, Int32Array.from(values), values.length);
}

function tables(builder: Builder, offsets: number[]): Field {
  builder.startVector(4, offsets.length, 4);
  for (const offset of offsets.toReversed()) builder.addOffset(offset);
  return { offset: builder.endVector() };
}

function quantization(builder: Builder, scales: Float32Array): Field {
  const steps = vector(builder, scales, scales.length);
  const zeroPoints = vector(builder, new BigInt64Array(scales.length), scales.length);
  return { offset: table(builder, [undefined, undefined, steps, zeroPoints]) };
}

/** Serialises operators, given in running order, as a `.tflite` model with one input and one output. */
export function writeTflite(input: Tensor, operators: Operator[], output: Tensor): Uint8Array {
  const builder = new Builder();
  const kinds = [...new Set(operators.map(({ kind }) => kind))];
  const tensors = [...new Set(operators.flatMap((operator) => [...operator.inputs, operator.output]))];
  const references = (some: Tensor[]): Field =>
    integers(
      builder,
      some.map((tensor) => tensors.indexOf(tensor)),
    );

  // Buffer 0 is the schema's empty one.
  const buffers = [undefined, ...tensors].map((tensor) =>
    table(builder, [tensor?.data && vector(builder, tensor.data)]),
  );
  const tensorTables = tensors.map(({ shape, type, scales }, index) =>
    table(builder, [
      integers(builder, shape),
      { byte: TENSOR_TYPES[type] },
      { int: index + 1 },
      { offset: builder.createString(`t${index}`) },
      scales && quantization(builder, scales),
    ]),
  );
  const operatorTables = operators.map((operator) =>
    table(builder, [
      { int: kinds.indexOf(operator.kind) },
      references(operator.inputs),
      references([operator.output]),
      { byte: OPERATORS[operator.kind].optionsType },
      { offset: table(builder, operator.options) },
    ]),
  );
  const codes = kinds.map((kind) =>
    table(builder, [{ byte: OPERATORS[kind].code }, undefined, undefined, { int: OPERATORS[kind].code }]),
  );
  const graph = table(builder, [
    tables(builder, tensorTables),
    references([input]),
    references([output]),
    tables(builder, operatorTables),
  ]);
  const model = [
    { int: 3 },
    tables(builder, codes),
    tables(builder, [graph]),
    undefined,
    tables(builder, buffers),
  ];
  builder.finish(table(builder, model), 'TFL3');
  return builder.asUint8Array();
}
