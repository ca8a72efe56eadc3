import * as fc from 'fast-check';
import { advance, COUNT_LIFETIME, NEW_FLOW, reviewOf, usesCamera } from './flow';
import { about, frame, OPENING, settledOn } from './testing/readings';
import { needsSecondLook, parseCount } from './typed-count';

jest.mock('@crowd/counter', () => jest.requireActual('./testing/readings').scriptedCounter);

const after = (...events) => [...OPENING, ...events].reduce(advance, NEW_FLOW);
const offered = (...events) => reviewOf(after(...events))?.typed;
const send = (count, timeMs = Date.now()) => ({ type: 'send', count, timeMs });
const stopped = (reason) => ({ type: 'stopped', reason });
const step = (by) => ({ type: 'step', by });
const failed = (code) => ({ type: 'failed', failure: { code, message: code } });
const growing = (count) => frame({ estimate: about(count) });
const LOWERED = { pose: { headingDegrees: 0, upright: false } };

describe('while counting', () => {
  test('nothing can be corrected or sent until the count has settled', () => {
    expect(after(growing(20), step(1), send(20)).phase).toBe('counting');
    expect(offered(growing(20))).toBeUndefined();
    expect(offered(growing(20), settledOn(21))).toBe('21');
  });

  test('a settled count stays on offer through a wobble, but not once the total has grown', () => {
    expect(offered(settledOn(20), growing(23))).toBe('23');
    expect(offered(settledOn(20), growing(35))).toBeUndefined();
  });

  test('a crowd that never holds still can be confirmed in the end, but not mid-pan', () => {
    expect(offered(...Array(39).fill(growing(20)))).toBeUndefined();
    expect(offered(...Array(40).fill(growing(20)))).toBe('20');
    const panning = Array.from({ length: 80 }, (_, i) =>
      frame({ estimate: about(i), coverage: i / 100 }),
    );
    expect(offered(...panning)).toBeUndefined();
    const blurred = frame({ estimate: about(20), hint: 'slower' });
    expect(offered(...Array(80).fill(blurred))).toBeUndefined();
  });

  test.each(['too_dark', 'lens_covered'])('%s is never offered as 0', (hint) => {
    expect(offered(...Array(80).fill(frame({ hint })))).toBeUndefined();
    expect(offered(settledOn(0), frame({ hint }))).toBeUndefined();
    expect(after(settledOn(0), frame({ hint }), send(0)).phase).toBe('counting');
    expect(offered(settledOn(12), frame({ hint }))).toBe('12');
  });

  test('a lit, empty room is a count of 0', () => {
    expect(after(settledOn(0), send(0))).toMatchObject({ step: 'sending', typed: '0' });
  });

  test('what a lowered phone sees is not counted', () => {
    expect(offered(settledOn(20), frame({ estimate: about(3) }, LOWERED))).toBe('20');
  });

  test('the counter is given the heading and the time of each frame', () => {
    const sample = { timeMs: 5, pose: { headingDegrees: 42, upright: true } };
    expect(after(frame({}, sample)).sweep.moment).toEqual({ timeMs: 5, headingDegrees: 42 });
  });

  test('a full turn ends the sweep and turns the camera off', () => {
    const flow = after(settledOn(80, { fullTurn: true }));
    expect(flow).toMatchObject({ phase: 'review', typed: '80', endedBy: 'full_turn' });
    expect(usesCamera(flow)).toBe(false);
  });

  test('three slow frames in a row stop the camera, and a hiccup does not', () => {
    const at = (...seconds) => after(...seconds.map((s) => frame({}, { timeMs: s * 1000 })));
    expect(at(0, 4, 8, 12)).toEqual({ phase: 'stopped', reason: 'too_slow' });
    expect(at(0, 4, 8, 9, 13, 17).phase).toBe('counting');
  });

  test.each(['interrupted', 'background', 'stalled', 'crashed', 'no_camera'])(
    'a stop for %s keeps a settled count, and drops one that has not settled',
    (reason) => {
      expect(after(settledOn(20), stopped(reason))).toMatchObject({ typed: '20', endedBy: reason });
      expect(after(growing(20), stopped(reason))).toEqual({ phase: 'stopped', reason });
    },
  );

  test('the permission prompt does not count as leaving the app', () => {
    expect(advance(NEW_FLOW, stopped('background'))).toBe(NEW_FLOW);
    expect(advance({ phase: 'loading' }, stopped('background')).phase).toBe('stopped');
  });

  test('starting again forgets the last sweep', () => {
    const restart = { type: 'restart' };
    expect(after(settledOn(20), restart)).toEqual(after());
    expect(after(settledOn(20), step(1), restart)).toBe(NEW_FLOW);
    expect(after(stopped('stalled'), restart)).toBe(NEW_FLOW);
  });
});

describe('while confirming', () => {
  test('a correction turns the camera off, and late frames do not undo it', () => {
    const flow = after(settledOn(20), step(10), step(-1), settledOn(5), stopped('interrupted'));
    expect(flow).toMatchObject({ phase: 'review', typed: '29', endedBy: null });
  });

  test('the stepper and the camera both stay within 0 to 500', () => {
    expect(offered(settledOn(3), step(-10))).toBe('0');
    expect(offered(settledOn(495), step(10))).toBe('500');
    expect(offered(settledOn(640))).toBe('500');
  });

  test('only a whole number from 0 to 500 is a count', () => {
    expect([' 30 ', '007', '500', '0'].map(parseCount)).toEqual([30, 7, 500, 0]);
    for (const text of ['', ' ', '501', '-1', '2.5', '1e2', '0x10', '3 0']) {
      expect(parseCount(text)).toBeNull();
    }
  });

  test('the number on the button is sent, though a frame has just moved it', () => {
    expect(after(settledOn(21), send(20))).toMatchObject({ step: 'sending', typed: '20' });
  });

  test('a count far outside the likely range takes a second look, once', () => {
    expect(after(settledOn(20), send(90)).step).toBe('second_look');
    expect(after(settledOn(20), send(90), { type: 'hold' }).step).toBe('editing');
    const vouched = [settledOn(20), send(90), send(90)];
    expect(after(...vouched).step).toBe('sending');
    expect(after(...vouched, failed('unanswered'), send(90)).step).toBe('sending');
    expect(after(...vouched, failed('unanswered'), step(10), send(100)).step).toBe('second_look');
  });

  test('far means far: small rooms and dense crowds get more leeway', () => {
    const far = (estimate) => (count) => needsSecondLook(count, estimate);
    expect([7, 8, 40, 41].map(far(about(20)))).toEqual([true, false, false, true]);
    expect([0, 4, 5].map(far(about(0)))).toEqual([false, false, true]);
    expect([150, 170].map(far(about(60, true)))).toEqual([false, true]);
    expect(needsSecondLook(500, about(2000))).toBe(false);
  });

  test('nothing changes the count while it is being sent', () => {
    const sending = after(settledOn(20), send(20));
    for (const event of [step(1), send(21), { type: 'restart' }, stopped('background')]) {
      expect(advance(sending, event)).toBe(sending);
    }
  });

  test('a failure keeps the count, and a lost reply is remembered', () => {
    const refused = after(settledOn(20), send(22), failed('too_far'));
    expect(refused).toMatchObject({ step: 'editing', typed: '22', mayHaveLanded: false });
    const lost = after(settledOn(20), send(22), failed('unanswered'), send(22), failed('no_fix'));
    expect(lost.mayHaveLanded).toBe(true);
  });

  test('a count that is over ten minutes old is not sent as new', () => {
    const counted = { ...settledOn(20), timeMs: 0 };
    expect(after(counted, send(20, COUNT_LIFETIME)).step).toBe('sending');
    expect(after(counted, send(20, COUNT_LIFETIME + 1)).reason).toBe('stale');
  });
});

test('whatever happens, no count is offered unless the camera made one', () => {
  const blindEvents = fc.constantFrom(
    ...OPENING,
    ...['too_dark', 'lens_covered'].map((hint) => frame({ hint })),
    frame({ estimate: about(0), settled: true }, LOWERED),
    ...['denied', 'background', 'paused'].map(stopped),
    ...['restart', 'hold'].map((type) => ({ type })),
    { type: 'type', text: '5' },
    step(1),
    send(0),
    failed('unanswered'),
  );
  const property = fc.property(fc.array(blindEvents, { size: 'medium' }), (events) => {
    let flow = after();
    for (const event of events) expect(reviewOf((flow = advance(flow, event)))).toBeNull();
  });
  fc.assert(property, { seed: 1 });
});
