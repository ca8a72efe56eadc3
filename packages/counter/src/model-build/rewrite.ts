import type { Size } from '../pixels';
import { readTflite } from './read-tflite';
import { OP, type Operator, type Tensor, TENSOR_TYPE } from './tflite-graph';
import { writeTflite } from './write-tflite';

const COCO_CLASSES = 91;
const PERSON_CLASS = 1;
const NETWORK_OPS: number[] = [OP.conv, OP.depthwise, OP.add];
const DESCRIPTION =
  'SSD MobileNetV2 (COCO), Copyright Google LLC, Apache-2.0. Modified: resized input, people only, no post-processing.';

/** A class head has one row of filter and bias for each class of each anchor. */
function keepPersonRows(tensor: Tensor): void {
  const [rows = 0, ...rest] = tensor.shape;
  const data = tensor.data!;
  const rowBytes = data.length / rows;
  const kept = Array.from({ length: rows / COCO_CLASSES }, (_, anchor) => {
    const start = (anchor * COCO_CLASSES + PERSON_CLASS) * rowBytes;
    return data.subarray(start, start + rowBytes);
  });
  tensor.data = Buffer.concat(kept);
  tensor.shape = [kept.length, ...rest];
}

/** Every convolution pads SAME, so only its stride changes the grid. */
function outputShape({ code, inputs, options }: Operator): number[] {
  const shape = inputs[0]!.shape;
  if (code === OP.add) return shape;
  const [, height = 0, width = 0] = shape;
  const [, strideAcross = 1, strideDown = 1] = options;
  const channels = inputs[2]!.shape[0]!;
  return [1, Math.ceil(height / strideDown), Math.ceil(width / strideAcross), channels];
}

function floats(name: string, shape: number[]): Tensor {
  return { name, shape, type: TENSOR_TYPE.float32 };
}

/** The operators that join six heads into one float tensor of shape [1, anchors, values]. */
function joinHeads(name: string, heads: Operator[], values: number): Operator[] {
  const dequantizes = heads.map(({ output }, i) => ({
    code: OP.dequantize,
    inputs: [output],
    output: floats(`${name}/${i}/grid`, output.shape),
    options: [],
  }));
  const reshapes = dequantizes.map(({ output }, i) => {
    const shape = [1, output.shape.reduce((a, b) => a * b) / values, values];
    const data = new Uint8Array(Int32Array.from(shape).buffer);
    return {
      code: OP.reshape,
      inputs: [output, { name: `${name}/${i}/shape`, type: TENSOR_TYPE.int32, shape: [3], data }],
      output: floats(`${name}/${i}/list`, shape),
      options: [],
    };
  });
  const inputs = reshapes.map((op) => op.output);
  const anchors = inputs.reduce((sum, list) => sum + list.shape[1]!, 0);
  const output = floats(name, [1, anchors, values]);
  return [...dequantizes, ...reshapes, { code: OP.concat, inputs, output, options: [1] }];
}

/**
 * As published, the model stops at 20 detections over all classes. This gives every anchor's box
 * and person logit instead, at any input size. No weight changes.
 */
export function rewriteModel(published: Uint8Array, { width, height }: Size): Uint8Array {
  const { input, operators } = readTflite(published);
  const network = operators.filter((op) => NETWORK_OPS.includes(op.code));
  const heads = (kind: string): Operator[] =>
    network
      .filter((op) => op.output.name.includes(kind))
      .sort((a, b) => b.output.shape[1]! - a.output.shape[1]!);
  const boxHeads = heads('BoxEncodingPredictor');
  const classHeads = heads('ClassPredictor');

  for (const head of classHeads) head.inputs.slice(1).forEach(keepPersonRows);
  input.shape = [1, height, width, 3];
  for (const op of network) op.output.shape = outputShape(op);

  const joins = [joinHeads('boxes', boxHeads, 4), joinHeads('logits', classHeads, 1)];
  const outputs = joins.map((join) => join.at(-1)!.output);
  return writeTflite({ input, outputs, operators: [...network, ...joins.flat()] }, DESCRIPTION);
}
