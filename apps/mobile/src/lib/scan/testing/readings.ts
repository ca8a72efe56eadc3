// For tests that script what the counter says. They replace its sweep with this one:
// jest.mock('@crowd/counter', () => jest.requireActual('@/lib/scan/testing/readings').scriptedCounter);
const NO_READING = {
  estimate: null,
  settled: false,
  coverage: 0,
  fullTurn: false,
  marks: [],
  hint: null,
};

export const scriptedCounter = {
  NEW_SWEEP: { reading: NO_READING },
  addToSweep: (sweep, changes, moment) => ({
    reading: { ...sweep.reading, settled: false, hint: null, ...changes },
    moment,
  }),
};

export function about(count, atLeast = false) {
  return { count, low: Math.round(count * 0.75), high: Math.ceil(count * 1.35), atLeast };
}

/** A frame after which the counter's reading has these changes. */
export function frame(changes, sample = {}) {
  return { type: 'frame', observation: changes, timeMs: Date.now(), ...sample };
}

export const settledOn = (count, changes = {}) =>
  frame({ estimate: about(count), settled: true, ...changes });

export const OPENING = [{ type: 'permitted' }, { type: 'loaded' }];
