import { Builder } from 'flatbuffers';
import { type Graph, type Operator, OPTION_TABLES, type Tensor } from './tflite-graph';

const SCHEMA_VERSION = 3;
/** TFLite reads weights in place, with vector instructions. */
const WEIGHT_ALIGNMENT_BYTES = 16;

/** A table's fields in schema order. */
type Field = { int8: number } | { int32: number } | { offset: number } | undefined;

function table(builder: Builder, fields: Field[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if (!field) return;
    if ('int8' in field) builder.addFieldInt8(index, field.int8, 0);
    else if ('int32' in field) builder.addFieldInt32(index, field.int32, 0);
    else builder.addFieldOffset(index, field.offset, 0);
  });
  return builder.endObject();
}

function vector(
  builder: Builder,
  add: 'addInt32' | 'addFloat32' | 'addOffset',
  items: number[],
): Field {
  builder.startVector(4, items.length, 4);
  for (const item of items.toReversed()) builder[add](item);
  return { offset: builder.endVector() };
}

function writeBuffer(builder: Builder, data: Uint8Array | undefined): number {
  if (!data) return table(builder, []);
  builder.prep(WEIGHT_ALIGNMENT_BYTES, data.length);
  return table(builder, [{ offset: builder.createByteVector(data) }]);
}

function writeQuantization(builder: Builder, { quantization }: Tensor): Field {
  if (!quantization) return undefined;
  const scales = vector(builder, 'addFloat32', [quantization.scale]);
  builder.startVector(8, 1, 8);
  builder.addInt64(quantization.zeroPoint);
  const zeroPoints = { offset: builder.endVector() };
  return { offset: table(builder, [undefined, undefined, scales, zeroPoints]) };
}

function writeTensor(builder: Builder, tensor: Tensor, buffer: number): number {
  return table(builder, [
    vector(builder, 'addInt32', tensor.shape),
    { int8: tensor.type },
    { int32: buffer },
    { offset: builder.createString(tensor.name) },
    writeQuantization(builder, tensor),
  ]);
}

function writeOptions(builder: Builder, { code, options }: Operator): Field[] {
  const layout = OPTION_TABLES[code];
  if (!layout) return [];
  const fields = layout.fields.map((type, i) => ({ [type]: options[i] }) as Field);
  return [{ int8: layout.type }, { offset: table(builder, fields) }];
}

/** Writes only the tensors that the operators use. The same graph gives the same bytes. */
export function writeTflite(graph: Graph, description: string): Uint8Array {
  const builder = new Builder();
  const tensors = [...new Set(graph.operators.flatMap((op) => [...op.inputs, op.output]))];
  const codes = [...new Set(graph.operators.map((op) => op.code))];
  // Buffer 0 is empty by convention, and serves every tensor that is not a constant.
  const buffers = [undefined, ...tensors.flatMap((tensor) => (tensor.data ? [tensor.data] : []))];

  const tables = <T>(items: T[], write: (item: T) => number): Field =>
    vector(builder, 'addOffset', items.map(write));
  const indices = (some: Tensor[]): Field =>
    vector(
      builder,
      'addInt32',
      some.map((tensor) => tensors.indexOf(tensor)),
    );

  const subgraph = table(builder, [
    tables(tensors, (tensor) => writeTensor(builder, tensor, buffers.indexOf(tensor.data))),
    indices([graph.input]),
    indices(graph.outputs),
    tables(graph.operators, (op) =>
      table(builder, [
        { int32: codes.indexOf(op.code) },
        indices(op.inputs),
        indices([op.output]),
        ...writeOptions(builder, op),
      ]),
    ),
  ]);
  const model = table(builder, [
    { int32: SCHEMA_VERSION },
    tables(codes, (code) =>
      table(builder, [{ int8: code }, undefined, undefined, { int32: code }]),
    ),
    vector(builder, 'addOffset', [subgraph]),
    { offset: builder.createString(description) },
    tables(buffers, (data) => writeBuffer(builder, data)),
  ]);
  builder.finish(model, 'TFL3');
  return builder.asUint8Array();
}
