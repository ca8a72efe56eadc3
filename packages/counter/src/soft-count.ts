import { detect, type DetectionLimits } from './detections';
import { FITTED, type Weighing } from './fitted';
import type { Look } from './looks';
import type { ModelOutputs } from './models';
import type { Rect } from './pixels';

/** Something that may be a person. */
export interface Candidate {
  /** In fractions of the frame. */
  box: Rect;
  logit: number;
  /** The logarithm of its size in the model's input, 0 for a typical person. */
  logSize: number;
}

/** A share of the count, and how far across the frame it was seen, from 0 to 1. */
export interface Sighting {
  x: number;
  people: number;
}

/** Boxes below this logit would weigh nothing. */
const LIMITS: DetectionLimits = { minLogit: -2.6, maxOverlap: 0.3 };
/** Sizes are the square root of a box's share of the input. */
const SIZE = { least: 0.02, typical: 0.15, most: 0.6 };
/** In logits. Thresholds are soft, so that a flickering score does not make the count jump. */
const SOFTNESS = 0.15;
/** In faint boxes. Past this many, each further one stands for a steady number of people. */
const FAINT_SATURATION = 60;

export function candidatesIn(outputs: ModelOutputs, look: Look): Candidate[] {
  'worklet';
  const across = look.input.width / look.picture.width;
  const down = look.input.height / look.picture.height;
  const candidates: Candidate[] = [];
  for (const { x, y, width, height, logit } of detect(outputs, look.input, LIMITS)) {
    const centreX = (x + width / 2) * across;
    const centreY = (y + height / 2) * down;
    if (!(centreX > 0 && centreX < 1 && centreY > 0 && centreY < 1)) continue;

    const left = Math.max(0, x * across);
    const right = Math.min(1, (x + width) * across);
    const top = Math.max(0, y * down);
    const box = {
      x: look.mirrored ? 1 - right : left,
      y: top,
      width: right - left,
      height: Math.min(1, (y + height) * down) - top,
    };
    const size = Math.min(SIZE.most, Math.max(SIZE.least, Math.sqrt(width * height)));
    candidates.push({ box, logit, logSize: Math.log(size / SIZE.typical) });
  }
  return candidates;
}

function above(logit: number, threshold: number): number {
  'worklet';
  return 1 / (1 + Math.exp((threshold - logit) / SOFTNESS));
}

/** From 0 to 1. A large box needs a higher score, since a near person is easy to recognise. */
function sureness({ logit, logSize }: Candidate, fit: Weighing): number {
  'worklet';
  return above(logit, fit.sureLogit + fit.sureLogitPerSize * logSize);
}

/** The people to mark on screen. Faint boxes can span whole groups, so they are left out. */
export function marksOf(candidates: Candidate[]): Rect[] {
  'worklet';
  return candidates.filter((one) => sureness(one, FITTED) > 0.5).map((one) => one.box);
}

/**
 * A sure box is one person. A few faint boxes are chairs and coats, but many together are people
 * hiding each other, so a faint box counts for more the more of them there are.
 */
export function weigh(candidates: Candidate[], fit: Weighing): Sighting[] {
  'worklet';
  const sure = candidates.map((one) => sureness(one, fit));
  const faint = candidates.map(
    ({ logit, logSize }, i) =>
      above(logit, fit.faintLogit) * (1 - sure[i]!) * Math.exp(fit.faintSizePower * logSize),
  );
  const allFaint = faint.reduce((sum, one) => sum + one, 0);
  const peoplePerFaint = (fit.faintGain * allFaint) / (allFaint + FAINT_SATURATION);
  return candidates.map(({ box }, i) => ({
    x: box.x + box.width / 2,
    people: sure[i]! + faint[i]! * peoplePerFaint,
  }));
}
