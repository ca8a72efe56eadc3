import { ByteBuffer } from 'flatbuffers';
import { type Graph, type Operator, OPTION_TABLES, type Tensor } from './tflite-graph';

/** A flatbuffer table whose fields are read by their number in the schema. */
class Table {
  constructor(
    private readonly file: ByteBuffer,
    private readonly position: number,
  ) {}

  private locate(field: number): number | undefined {
    const offset = this.file.__offset(this.position, 4 + 2 * field);
    return offset ? this.position + offset : undefined;
  }

  private vector<T>(field: number, itemBytes: number, read: (at: number) => T): T[] {
    const at = this.locate(field);
    if (!at) return [];
    const start = this.file.__vector(at);
    return Array.from({ length: this.file.__vector_len(at) }, (_, i) =>
      read(start + i * itemBytes),
    );
  }

  int8(field: number): number {
    const at = this.locate(field);
    return at ? this.file.readInt8(at) : 0;
  }

  int32(field: number): number {
    const at = this.locate(field);
    return at ? this.file.readInt32(at) : 0;
  }

  bytes(field: number): Uint8Array | undefined {
    const at = this.locate(field);
    if (!at || this.file.__vector_len(at) === 0) return undefined;
    const start = this.file.__vector(at);
    return this.file.bytes().subarray(start, start + this.file.__vector_len(at));
  }

  table(field: number): Table | undefined {
    const at = this.locate(field);
    return at ? new Table(this.file, this.file.__indirect(at)) : undefined;
  }

  tables(field: number): Table[] {
    return this.vector(field, 4, (at) => new Table(this.file, this.file.__indirect(at)));
  }

  int32s(field: number): number[] {
    return this.vector(field, 4, (at) => this.file.readInt32(at));
  }

  int64s(field: number): bigint[] {
    return this.vector(field, 8, (at) => this.file.readInt64(at));
  }

  float32s(field: number): number[] {
    return this.vector(field, 4, (at) => this.file.readFloat32(at));
  }
}

function readTensor(tensor: Table, buffers: Table[]): Tensor {
  const [scale] = tensor.table(4)?.float32s(2) ?? [];
  const [zeroPoint = 0n] = tensor.table(4)?.int64s(3) ?? [];
  return {
    shape: tensor.int32s(0),
    type: tensor.int8(1),
    data: buffers[tensor.int32(2)]!.bytes(0),
    name: new TextDecoder().decode(tensor.bytes(3)),
    quantization: scale === undefined ? undefined : { scale, zeroPoint },
  };
}

function readOperator(operator: Table, codes: number[], tensors: Tensor[]): Operator {
  const code = codes[operator.int32(0)]!;
  const fields = OPTION_TABLES[code]?.fields ?? [];
  return {
    code,
    inputs: operator.int32s(1).map((index) => tensors[index]!),
    output: tensors[operator.int32s(2)[0]!]!,
    options: fields.map((type, field) => operator.table(4)?.[type](field) ?? 0),
  };
}

/** Reads the publisher's file. It checks nothing, since that file is known by its hash. */
export function readTflite(bytes: Uint8Array): Graph {
  const file = new ByteBuffer(bytes);
  const model = new Table(file, file.readInt32(0));
  const subgraph = model.tables(2)[0]!;
  const codes = model.tables(1).map((code) => code.int8(0));
  const buffers = model.tables(4);
  const tensors = subgraph.tables(0).map((tensor) => readTensor(tensor, buffers));
  return {
    input: tensors[subgraph.int32s(1)[0]!]!,
    outputs: subgraph.int32s(2).map((index) => tensors[index]!),
    operators: subgraph.tables(3).map((operator) => readOperator(operator, codes, tensors)),
  };
}
