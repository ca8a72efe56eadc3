import { MINUTE, type ScanResult } from '@crowd/core';
import type { Estimate } from '@crowd/counter';
import type { CameraFailure, FeedEvent } from '@/lib/camera/feed';
import { addSample, isTooSlow, NEW_COUNTING, settledEstimate, type Counting } from './counting';
import { clampCount, needsSecondLook, parseCount } from './typed-count';

/** The server takes a count as made now, and a room changes. */
export const COUNT_LIFETIME = 10 * MINUTE;

export type StopReason = CameraFailure | 'background' | 'paused' | 'too_slow' | 'stalled' | 'stale';

export interface SendFailure {
  code: string;
  message: string;
}

/** The camera is off, and a count waits to be corrected and sent. */
export interface Review {
  phase: 'review';
  step: 'editing' | 'second_look' | 'sending';
  estimate: Estimate;
  countedAt: number;
  typed: string;
  /** What ended the sweep, unless the user did. */
  endedBy: StopReason | 'full_turn' | null;
  failure: SendFailure | null;
  /** A reply was lost, so the server may have this scan already. */
  mayHaveLanded: boolean;
}

export type Flow =
  | { phase: 'asking' | 'loading' }
  | Counting
  | { phase: 'stopped'; reason: StopReason }
  | Review
  | { phase: 'done'; result: ScanResult };

export type FlowEvent =
  | FeedEvent
  | { type: 'stopped'; reason: StopReason }
  | { type: 'restart' }
  /** Keep the count as it is, and go back to correcting it. */
  | { type: 'hold' }
  | { type: 'step'; by: number }
  | { type: 'type'; text: string }
  /** `count` is the number that was on the button, which a frame may since have moved. */
  | { type: 'send'; count: number; timeMs: number }
  | { type: 'failed'; failure: SendFailure }
  | { type: 'accepted'; result: ScanResult };

export const NEW_FLOW: Flow = { phase: 'asking' };

export function usesCamera({ phase }: Flow): boolean {
  return phase === 'asking' || phase === 'loading' || phase === 'counting';
}

/** The count that the user may correct and send, if there is one yet. */
export function reviewOf(flow: Flow, endedBy: Review['endedBy'] = null): Review | null {
  if (flow.phase === 'review') return flow;
  if (flow.phase !== 'counting') return null;
  const estimate = settledEstimate(flow);
  if (!estimate || flow.lastFrameAt === null) return null;
  return {
    phase: 'review',
    step: 'editing',
    estimate,
    countedAt: flow.lastFrameAt,
    typed: String(clampCount(estimate.count)),
    endedBy,
    failure: null,
    mayHaveLanded: false,
  };
}

/** A settled count outlives whatever stops the camera. */
function stop(flow: Flow, reason: StopReason): Flow {
  if (!usesCamera(flow)) return flow;
  // Android puts the app in the background while it asks for the camera.
  if (flow.phase === 'asking' && reason === 'background') return flow;
  return reviewOf(flow, reason) ?? { phase: 'stopped', reason };
}

function afterFrame(counting: Counting): Flow {
  if (counting.sweep.reading.fullTurn) return reviewOf(counting, 'full_turn') ?? counting;
  return isTooSlow(counting) ? stop(counting, 'too_slow') : counting;
}

function edit(flow: Flow, change: (review: Review) => string): Flow {
  const review = reviewOf(flow);
  if (!review || review.step === 'sending') return flow;
  return { ...review, step: 'editing', typed: change(review), failure: null };
}

function send(flow: Flow, count: number, timeMs: number): Flow {
  const review = reviewOf(flow);
  if (!review || review.step === 'sending') return flow;
  if (timeMs - review.countedAt > COUNT_LIFETIME) return { phase: 'stopped', reason: 'stale' };
  const isVouchedFor = review.step === 'second_look' || review.failure !== null;
  const step = !isVouchedFor && needsSecondLook(count, review.estimate) ? 'second_look' : 'sending';
  return { ...review, step, typed: String(count), failure: null };
}

export function isSending(flow: Flow): boolean {
  return flow.phase === 'review' && flow.step === 'sending';
}

export function advance(flow: Flow, event: FlowEvent): Flow {
  switch (event.type) {
    case 'permitted':
      return flow.phase === 'asking' ? { phase: 'loading' } : flow;
    case 'loaded':
      return flow.phase === 'loading' ? NEW_COUNTING : flow;
    case 'frame':
      return flow.phase === 'counting' ? afterFrame(addSample(flow, event)) : flow;
    case 'stopped':
      return stop(flow, event.reason);
    case 'restart':
      if (flow.phase === 'counting') return NEW_COUNTING;
      return usesCamera(flow) || isSending(flow) ? flow : NEW_FLOW;
    case 'hold':
      return edit(flow, ({ typed }) => typed);
    case 'step':
      return edit(flow, ({ typed, estimate }) =>
        String(clampCount((parseCount(typed) ?? estimate.count) + event.by)),
      );
    case 'type':
      return edit(flow, () => event.text);
    case 'send':
      return send(flow, event.count, event.timeMs);
    case 'failed': {
      if (flow.phase !== 'review') return flow;
      const mayHaveLanded = flow.mayHaveLanded || event.failure.code === 'unanswered';
      return { ...flow, step: 'editing', failure: event.failure, mayHaveLanded };
    }
    case 'accepted':
      return { phase: 'done', result: event.result };
  }
}
