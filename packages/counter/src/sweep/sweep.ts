import { FITTED } from '../fitted';
import type { Observation, View } from '../observe';
import type { LightProblem } from '../overview';
import type { Rect } from '../pixels';
import { type Estimate, estimateOf } from './estimate';
import { type Mark, marksAfter } from './marks';
import { hasSettled, type Progress, withProgress } from './settle';
import { addUp, layOn, type Strip } from './strip';
import { follow, NEW_TRACK, type Track } from './track';
import { type Turn, turnTo, viewDegrees, withView } from './turn';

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
  marks: Mark[];
  turn?: Turn;
  /** When the last view was counted. */
  countedAtMs?: number;
  history: Progress[];
}

export const NEW_SWEEP: Sweep = {
  reading: { estimate: null, settled: false, coverage: 0, fullTurn: false, marks: [], hint: null },
  track: NEW_TRACK,
  strip: new Map(),
  marks: [],
  history: [],
};

/** In frame widths a second. Any faster and indoor exposures smear people away. */
const MAX_SPEED = 1.2;
/** In frame widths a frame. Any further and a slow phone sees each person too few times. */
const MAX_STEP = 0.4;
function addView(sweep: Sweep, view: View, timeMs: number, turn: Turn | undefined): Sweep {
  const frameDegrees = viewDegrees(view.aspect, turn);
  const turned = turn?.views && (turn.degrees - turn.views.last.degrees) / frameDegrees;
  const track = follow(sweep.track, view, turned);
  const strip = layOn(sweep.strip, view, track.position);
  const sums = addUp(strip, 360 / frameDegrees);
  const history = withProgress(sweep.history, { people: sums.people, slices: strip.size });

  const marks = marksAfter(track.lost ? [] : sweep.marks, view.marks, track.step);
  const fullTurn = sums.coverage === 1;
  const seconds = (timeMs - (sweep.countedAtMs ?? -Infinity)) / 1000;
  const tooFast =
    (track.lost && !view.blank) || Math.abs(track.step) > Math.min(MAX_STEP, MAX_SPEED * seconds);
  const reading: Reading = {
    estimate: estimateOf(sums, FITTED),
    settled: fullTurn || (!tooFast && hasSettled(history)),
    coverage: sums.coverage,
    fullTurn,
    marks,
    hint: tooFast && !fullTurn ? 'slower' : null,
  };
  return {
    reading,
    track,
    strip,
    marks,
    turn: turn && withView(turn, track.position),
    countedAtMs: timeMs,
    history,
  };
}

/** The sweep after one more frame. Start from NEW_SWEEP. */
export function addToSweep(sweep: Sweep, observation: Observation, moment: Moment): Sweep {
  if (sweep.reading.fullTurn) return sweep;
  const { timeMs, headingDegrees } = moment;
  const turn = Number.isFinite(headingDegrees) ? turnTo(sweep.turn, headingDegrees!) : undefined;
  if (!observation.problem) return addView(sweep, observation, timeMs, turn);

  const reading = { ...sweep.reading, settled: false, marks: [], hint: observation.problem };
  return { ...sweep, reading, turn, marks: [], history: [] };
}
