import type { ModelOutputs } from './models';
import type { Rect, Size } from './pixels';

/** A box in fractions of the model's input, with the model's log-odds that it is a person. */
export interface Detection extends Rect {
  logit: number;
}

export interface DetectionLimits {
  minLogit: number;
  /** A box is dropped when its intersection over union with a stronger one is above this. */
  maxOverlap: number;
}

/** Anchors keep the pixel size that they had in training, whatever the input size. */
const TRAINED_SIZE_PX = 300;
const FIRST_STRIDE_PX = 16;

function anchorShape(scale: number, aspect: number): Size {
  const side = scale * TRAINED_SIZE_PX;
  return { width: side * Math.sqrt(aspect), height: side / Math.sqrt(aspect) };
}

/** The shapes tried at every cell of each grid, finest grid first. */
const ANCHOR_SHAPES: Size[][] = [
  [anchorShape(0.1, 1), anchorShape(0.2, 2), anchorShape(0.2, 0.5)],
  ...[0.35, 0.5, 0.65, 0.8, 0.95].map((scale, grid, scales) => [
    ...[1, 2, 1 / 2, 3, 1 / 3].map((aspect) => anchorShape(scale, aspect)),
    anchorShape(Math.sqrt(scale * (scales[grid + 1] ?? 1)), 1),
  ]),
];

function decode(outputs: ModelOutputs, input: Size, minLogit: number): Detection[] {
  'worklet';
  const boxes = new Float32Array(outputs[0]!);
  const logits = new Float32Array(outputs[1]!);
  const found: Detection[] = [];
  let anchor = 0;
  for (let grid = 0; grid < ANCHOR_SHAPES.length; grid++) {
    const shapes = ANCHOR_SHAPES[grid]!;
    const columns = Math.ceil(input.width / (FIRST_STRIDE_PX << grid));
    const rows = Math.ceil(input.height / (FIRST_STRIDE_PX << grid));
    for (let i = 0, anchors = rows * columns * shapes.length; i < anchors; i++, anchor++) {
      const logit = logits[anchor]!;
      if (!(logit >= minLogit)) continue;
      const cell = Math.floor(i / shapes.length);
      const shape = shapes[i % shapes.length]!;
      const anchorWidth = shape.width / input.width;
      const anchorHeight = shape.height / input.height;
      const at = anchor * 4;
      const y = (Math.floor(cell / columns) + 0.5) / rows + (boxes[at]! / 10) * anchorHeight;
      const x = ((cell % columns) + 0.5) / columns + (boxes[at + 1]! / 10) * anchorWidth;
      const height = Math.exp(boxes[at + 2]! / 5) * anchorHeight;
      const width = Math.exp(boxes[at + 3]! / 5) * anchorWidth;
      found.push({ x: x - width / 2, y: y - height / 2, width, height, logit });
    }
  }
  if (anchor !== logits.length || anchor * 4 !== boxes.length) {
    throw new Error(`These are not the outputs of the ${input.width}×${input.height} model.`);
  }
  return found;
}

export function overlapsAny(box: Rect, others: Rect[], maxOverlap: number): boolean {
  'worklet';
  const { x: left, y: top, width, height } = box;
  const right = left + width;
  const bottom = top + height;
  for (let i = 0, count = others.length; i < count; i++) {
    const other = others[i]!;
    if (other.x >= right || other.x + other.width <= left) continue;
    if (other.y >= bottom || other.y + other.height <= top) continue;
    const shared =
      (Math.min(right, other.x + other.width) - Math.max(left, other.x)) *
      (Math.min(bottom, other.y + other.height) - Math.max(top, other.y));
    if (shared > maxOverlap * (width * height + other.width * other.height - shared)) return true;
  }
  return false;
}

/** The boxes in a model's outputs, strongest first, one for each group that overlaps. */
export function detect(outputs: ModelOutputs, input: Size, limits: DetectionLimits): Detection[] {
  'worklet';
  const candidates = decode(outputs, input, limits.minLogit).sort((a, b) => b.logit - a.logit);
  const kept: Detection[] = [];
  for (let i = 0; i < candidates.length; i++) {
    if (!overlapsAny(candidates[i]!, kept, limits.maxOverlap)) kept.push(candidates[i]!);
  }
  return kept;
}
