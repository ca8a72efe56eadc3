import { FITTED } from '../fitted';
import { LOOKS_PER_CYCLE } from '../looks';
import type { Observation, View } from '../observe';
import type { LightProblem } from '../overview';
import type { Rect } from '../pixels';
import { type Estimate, estimateOf } from './estimate';
import { addUp, layOn, type Strip } from './strip';
import { follow, NEW_TRACK, type Track } from './track';
import { type Turn, turnTo, viewDegrees } from './turn';

export type Hint = 'slower' | LightProblem;

/** What to show the user. */
export interface Reading {
  /** Null until a frame could be counted, so that darkness never reads as 0. */
  estimate: Estimate | null;
  /** The count has stopped changing and may be confirmed. */
  settled: boolean;
  /** The share of a full turn that has been seen, from 0 to 1. */
  coverage: number;
  /** The sweep is over: further frames change nothing. */
  fullTurn: boolean;
  /** The people seen with confidence, in fractions of the latest frame. */
  marks: Rect[];
  hint: Hint | null;
}

export interface Moment {
  /** On any steady clock. */
  timeMs: number;
  /** From a gyroscope, rising as the camera turns to the right. Any zero; it may wrap at 360. */
  headingDegrees?: number;
}

/** Immutable. Only `reading` is for use outside this package. */
export interface Sweep {
  reading: Reading;
  track: Track;
  strip: Strip;
  turn?: Turn;
  /** The furthest positions reached, in frame widths. */
  leftmost: number;
  rightmost: number;
  /** When the last view was counted, and how far the gyroscope had turned by then. */
  counted?: { timeMs: number; degrees?: number };
  /** The latest totals, oldest first. */
  totals: number[];
}

export const NEW_SWEEP: Sweep = {
  reading: { estimate: null, settled: false, coverage: 0, fullTurn: false, marks: [], hint: null },
  track: NEW_TRACK,
  strip: new Map(),
  leftmost: 0,
  rightmost: 0,
  totals: [],
};

/** In frame widths a second. Any faster and indoor exposures smear people away. */
const MAX_SPEED = 1.2;
/** In frame widths a frame. Any further and a slow phone sees each person too few times. */
const MAX_STEP = 0.4;
/** Settled means that recent totals lie within this share of the count, or within one person. */
const SETTLED_SPREAD = 0.08;
const SETTLED_FRAMES = 4;

function hasSettled(totals: number[]): boolean {
  if (totals.length < LOOKS_PER_CYCLE) return false;
  const recent = totals.slice(-SETTLED_FRAMES);
  const most = Math.max(...recent);
  return most - Math.min(...recent) <= Math.max(1, most * SETTLED_SPREAD);
}

function addView(sweep: Sweep, view: View, timeMs: number, turn: Turn | undefined): Sweep {
  const { counted } = sweep;
  const frameDegrees = viewDegrees(view.aspect, sweep.turn, sweep.rightmost - sweep.leftmost);
  const turned =
    turn && counted?.degrees !== undefined
      ? (turn.degrees - counted.degrees) / frameDegrees
      : undefined;
  const track = follow(sweep.track, view, turned);
  const leftmost = Math.min(sweep.leftmost, track.position);
  const rightmost = Math.max(sweep.rightmost, track.position);
  const strip = layOn(sweep.strip, view, track.position);

  const pannedDegrees = turn ? turn.most - turn.least : (rightmost - leftmost) * frameDegrees;
  const seenDegrees = pannedDegrees + frameDegrees;
  const fullTurn = seenDegrees >= 360;
  // Past a full turn the two ends of the strip show the same people.
  const seenTwice = Math.max(0, seenDegrees - 360) / frameDegrees;
  const sums = addUp(strip, leftmost + seenTwice / 2, rightmost + 1 - seenTwice / 2);
  const totals = [...sweep.totals, sums.people].slice(-LOOKS_PER_CYCLE);

  const seconds = counted ? (timeMs - counted.timeMs) / 1000 : Infinity;
  const tooFast =
    (track.lost && !view.blank) || Math.abs(track.step) > Math.min(MAX_STEP, MAX_SPEED * seconds);
  const reading: Reading = {
    estimate: estimateOf(sums, FITTED),
    settled: fullTurn || (!tooFast && hasSettled(totals)),
    coverage: Math.min(1, seenDegrees / 360),
    fullTurn,
    marks: view.marks,
    hint: tooFast && !fullTurn ? 'slower' : null,
  };
  const now = { timeMs, degrees: turn?.degrees };
  return { reading, track, strip, turn, leftmost, rightmost, counted: now, totals };
}

/** The sweep after one more frame. Start from NEW_SWEEP. */
export function addToSweep(sweep: Sweep, observation: Observation, moment: Moment): Sweep {
  if (sweep.reading.fullTurn) return sweep;
  const { timeMs, headingDegrees } = moment;
  const turn = Number.isFinite(headingDegrees) ? turnTo(sweep.turn, headingDegrees!) : undefined;
  if (!observation.problem) return addView(sweep, observation, timeMs, turn);

  const reading = { ...sweep.reading, settled: false, marks: [], hint: observation.problem };
  return { ...sweep, reading, turn, totals: [] };
}
