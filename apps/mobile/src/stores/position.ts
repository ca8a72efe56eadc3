import { distanceMetres, SECOND, type LatLng } from '@crowd/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { watchForeground } from '@/lib/foreground';
import { promptForLocation, readLocationAccess, watchFixes } from '@/lib/gps';
import { PositionError, problemWithFix, type PositionProblem } from '@/lib/position-problems';
import { useDemo } from './demo';

/** Indoors a first fix takes several seconds; after this, say so rather than spin. */
const FIX_DEADLINE = 12 * SECOND;
/** A phone lying still wanders this far, which is not worth a render. */
const JITTER_METRES = 5;

/** With a problem, `position` is still good enough to sort by, but proves nothing. */
export type Reading =
  { position: LatLng; problem: null } | { position: LatLng | null; problem: PositionProblem };

const useReading = create<Reading>(() => ({ position: null, problem: 'locating' }));
/** Callers of `freshPosition` that are waiting for the watch's verdict. */
const waiting = new Set<(reading: Reading) => void>();
let readers = 0;
let stopWatch: (() => void) | undefined;
let stopFollowingApp: (() => void) | undefined;

function publish(next: Reading, isVerdict: boolean): void {
  const { position, problem } = useReading.getState();
  const isStill =
    position && next.position && distanceMetres(position, next.position) < JITTER_METRES;
  if (!isStill || problem !== next.problem) useReading.setState(next, true);
  if (isVerdict) waiting.forEach((settle) => settle(next));
}

/** There is one watch for the whole app; restarting it is what makes the next fix a fresh one. */
function restartWatch(): void {
  stopWatch?.();
  let stopped = false;
  let stopFixes: (() => void) | undefined;
  let latest: Reading = { position: useReading.getState().position, problem: 'no_fix' };
  const deadline = setTimeout(() => publish(latest, true), FIX_DEADLINE);
  stopWatch = () => {
    stopped = true;
    clearTimeout(deadline);
    stopFixes?.();
  };

  const report = (reading: Reading): void => {
    if (stopped) return;
    latest = reading;
    // A rough fix often sharpens within the deadline.
    publish(reading, reading.problem !== 'imprecise');
  };
  void readLocationAccess().then((access) => {
    if (stopped) return;
    if (access === 'unasked' || access === 'denied') {
      return report({ position: null, problem: access });
    }
    stopFixes = watchFixes((fix) =>
      report({ position: { lat: fix.lat, lng: fix.lng }, problem: problemWithFix(access, fix) }),
    );
    // Last, since a verdict may stop the watch.
    if (access === 'approximate') report({ position: latest.position, problem: access });
  });
}

/** Starts again from "locating": the user may have moved, or changed a permission. */
export function relocate(): void {
  useReading.setState({ problem: 'locating' });
  if (readers > 0) restartWatch();
}

function holdWatch(): () => void {
  if (++readers === 1) {
    relocate();
    stopFollowingApp = watchForeground((inFront) => {
      if (inFront) relocate();
      else if (waiting.size === 0) stopWatch?.();
    });
  }
  return () => {
    if (--readers > 0) return;
    stopWatch?.();
    stopFollowingApp?.();
  };
}

/** The watched position. It never prompts: `askForLocation` does. */
export function usePosition(): Reading {
  const standingAt = useDemo((demo) => demo.standingAt);
  const reading = useReading();
  useEffect(() => holdWatch(), []);
  return standingAt ? { position: standingAt, problem: null } : reading;
}

export async function askForLocation(): Promise<void> {
  await promptForLocation();
  relocate();
}

/** A fix made after this call and good enough to prove presence, or else a `PositionError`. */
export function freshPosition(): Promise<LatLng> {
  const { standingAt } = useDemo.getState();
  if (standingAt) return Promise.resolve(standingAt);

  return new Promise((resolve, reject) => {
    const release = holdWatch();
    waiting.add(function settle(reading) {
      waiting.delete(settle);
      release();
      if (reading.problem === null) resolve(reading.position);
      else reject(new PositionError(reading.problem));
    });
    restartWatch();
  });
}
