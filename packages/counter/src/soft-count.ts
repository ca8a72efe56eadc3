import type { Detection, DetectionLimits } from './detections';

export const DETECTION_LIMITS: DetectionLimits = { minLogit: -2.944, maxOverlap: 0.3 };

/** How many people each box stands for. */
export function weigh(detections: Detection[]): number[] {
  'worklet';
  const weights = detections.map(({ logit, width, height }) => {
    const size = Math.min(0.5, Math.max(0.02, Math.sqrt(width * height)));
    return (0.52 / (1 + Math.exp(-(logit + 2.007) / 0.218))) * Math.pow(size / 0.15, -0.406);
  });
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const lift = Math.pow(Math.max(1, total / 15), 0.249);
  return weights.map((weight) => weight * lift);
}
