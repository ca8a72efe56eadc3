/** The part of a TFLite file that this model uses. Codes are those of TFLite's schema. */
export interface Graph {
  input: Tensor;
  outputs: Tensor[];
  /** In the order in which they run. */
  operators: Operator[];
}

export interface Tensor {
  name: string;
  type: number;
  shape: number[];
  /** Only constants have data. */
  data?: Uint8Array;
  quantization?: { scale: number; zeroPoint: bigint };
}

export interface Operator {
  code: number;
  inputs: Tensor[];
  output: Tensor;
  /** One value for each field of the operator's entry in OPTION_TABLES. */
  options: number[];
}

export const OP = { add: 0, concat: 2, conv: 3, depthwise: 4, dequantize: 6, reshape: 22 } as const;
export const TENSOR_TYPE = { float32: 0, int32: 2 } as const;

export const OPTION_TABLES: Record<number, { type: number; fields: ('int8' | 'int32')[] }> = {
  // activation
  [OP.add]: { type: 11, fields: ['int8'] },
  // axis
  [OP.concat]: { type: 10, fields: ['int32'] },
  // padding, stride across, stride down, activation
  [OP.conv]: { type: 1, fields: ['int8', 'int32', 'int32', 'int8'] },
  // padding, stride across, stride down, depth multiplier, activation
  [OP.depthwise]: { type: 2, fields: ['int8', 'int32', 'int32', 'int32', 'int8'] },
};
