import type { View } from '../observe';
import { align, type Fingerprint, fingerprintOf } from './align';

/** A view kept to measure later ones against, so that errors do not add up from frame to frame. */
interface Landmark {
  position: number;
  fingerprint: Fingerprint;
}

/** Where the camera points. Positions are in frame widths to the right of the first frame. */
export interface Track {
  position: number;
  /** The move since the frame before. */
  step: number;
  /** Neither the picture nor a gyroscope said where this frame belongs. */
  lost: boolean;
  landmarks: Landmark[];
}

export const NEW_TRACK: Track = { position: 0, step: 0, lost: false, landmarks: [] };

/** In frame widths. */
const LANDMARK_SPACING = 0.2;
/** The share of the gyroscope's move that the picture may correct, for lens and timing. */
const GYROSCOPE_SLACK = 0.6;
/** In frame widths: how far from its expected place a view is looked for first. */
const NEAR_REACH = 0.2;
/** Unrelated views correlate below this. */
const MIN_LIKENESS = 0.3;
/** Above this there is no need to look further. Below it, the scene has changed since. */
const SURE_LIKENESS = 0.5;

function nearest(landmarks: Landmark[], position: number): Landmark | undefined {
  const distance = (landmark: Landmark): number => Math.abs(landmark.position - position);
  return landmarks.reduce((a, b) => (a && distance(a) <= distance(b) ? a : b), landmarks[0]);
}

function locate(
  landmarks: Landmark[],
  fingerprint: Fingerprint,
  expected: number,
  reach: number,
): { position: number; likeness: number } {
  const landmark = nearest(landmarks, expected);
  if (!landmark) return { position: expected, likeness: 0 };
  const found = align(landmark.fingerprint, fingerprint, expected - landmark.position, reach);
  return { position: landmark.position + found.shift, likeness: found.likeness };
}

/** Places a view. `turn` is the gyroscope's move since the last view, in frame widths. */
export function follow(track: Track, view: View, turn: number | undefined): Track {
  const { landmarks } = track;
  // A lost pan is taken to go on for one more step only, so that guesses cannot add up.
  const expected = track.position + (turn ?? (track.lost ? 0 : track.step));
  if (view.blank) {
    return {
      position: expected,
      step: expected - track.position,
      lost: turn === undefined,
      landmarks,
    };
  }

  const fingerprint = fingerprintOf(view.thumbnail);
  let found = locate(landmarks, fingerprint, expected, NEAR_REACH);
  if (turn === undefined && found.likeness < SURE_LIKENESS) {
    const anywhere = locate(landmarks, fingerprint, track.position, Infinity);
    if (anywhere.likeness > found.likeness) found = anywhere;
  }
  const matched = found.likeness >= MIN_LIKENESS;
  // A picture that moves while the gyroscope is still shows people walking, not a pan.
  const slack = turn === undefined ? Infinity : Math.abs(turn) * GYROSCOPE_SLACK;
  const correction = matched ? Math.max(-slack, Math.min(slack, found.position - expected)) : 0;
  const position = expected + correction;

  const distant = landmarks.filter((old) => Math.abs(old.position - position) > LANDMARK_SPACING);
  const isKnown = distant.length < landmarks.length && found.likeness >= SURE_LIKENESS;
  const others = landmarks.filter(
    (old) => Math.abs(old.position - position) > LANDMARK_SPACING / 2,
  );
  return {
    position,
    step: position - track.position,
    lost: !matched && turn === undefined && landmarks.length > 0,
    landmarks: isKnown ? landmarks : [...others, { position, fingerprint }],
  };
}
