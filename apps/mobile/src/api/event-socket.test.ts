import { CLOSE_SESSION_ENDED, HEARTBEAT_INTERVAL, HOUR } from '@crowd/core';
import { ANSWER_DEADLINE, EventSocket } from './event-socket';
import { FakeSocket } from './testing/fake-socket';

const READY = { type: 'ready', city: 'BLR' } as const;

function open() {
  const sockets: FakeSocket[] = [];
  const heard = { onEvent: jest.fn(), onDrop: jest.fn(), onSessionEnded: jest.fn() };
  const connect = () => sockets[sockets.push(new FakeSocket()) - 1];
  const events = new EventSocket({ connect, token: 'secret', city: 'BLR', ...heard });
  events.open();
  const greet = () => {
    sockets.at(-1).accept();
    sockets.at(-1).emit(READY);
    return sockets.at(-1);
  };
  const waitAfterDrop = () => {
    const droppedAt = Date.now();
    sockets.at(-1).drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  };
  return { events, sockets, greet, waitAfterDrop, ...heard };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.clearAllTimers());

it('authenticates in its first message, with the latest city', () => {
  const { events, greet } = open();
  events.follow('GOA');
  expect(greet().sent).toEqual([{ type: 'auth', token: 'secret', city: 'GOA' }]);
});

it('subscribes once to a new city, and comes back to it after a drop', () => {
  const { events, greet, waitAfterDrop } = open();
  const first = greet();
  events.follow('DEL');
  events.follow('DEL');
  expect(first.sent.slice(1)).toEqual([{ type: 'subscribe', city: 'DEL' }]);
  waitAfterDrop();
  expect(greet().sent).toEqual([{ type: 'auth', token: 'secret', city: 'DEL' }]);
});

it('passes on the events that it knows, and skips the rest', () => {
  const { greet, onEvent } = open();
  const socket = greet();
  socket.emitText('<html>');
  socket.emitText('{"type":"from.a.newer.server"}');
  socket.emit({ type: 'places.changed', city: 'BLR' });
  expect(onEvent.mock.calls).toEqual([[READY], [{ type: 'places.changed', city: 'BLR' }]]);
});

it('backs off while the connection flaps, and starts over once one has lasted', () => {
  const { greet, waitAfterDrop } = open();
  const waits = [1, 2, 3].map(() => greet() && waitAfterDrop());
  expect(waits).toEqual([500, 1000, 2000]);

  const socket = greet();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL);
  socket.emit({ type: 'pong' });
  expect(waitAfterDrop()).toBe(500);
});

it('keeps a socket that answers its pings, and drops one that does not', () => {
  const { greet, sockets, onDrop } = open();
  const socket = greet();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL + ANSWER_DEADLINE - 1);
  expect(socket.sent.at(-1)).toEqual({ type: 'ping' });
  socket.emit({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL + ANSWER_DEADLINE - 1);
  expect(onDrop).not.toHaveBeenCalled();

  jest.advanceTimersByTime(501);
  expect(socket.closed).toBe(true);
  expect(sockets).toHaveLength(2);
});

it('gives up on a connection that never opens', () => {
  const { sockets } = open();
  jest.advanceTimersByTime(ANSWER_DEADLINE + 500);
  expect(sockets.map(({ closed }) => closed)).toEqual([true, false]);
});

it('cuts a wait short when hurried, and leaves a live socket alone', () => {
  const { events, greet, sockets } = open();
  const socket = greet();
  events.hurry();
  expect(sockets).toHaveLength(1);
  socket.drop();
  events.hurry();
  greet();
  jest.advanceTimersByTime(ANSWER_DEADLINE);
  expect(sockets).toHaveLength(2);
});

it('hears nothing from a socket that it has replaced', () => {
  const { events, greet, onEvent, onDrop } = open();
  const old = greet();
  events.open();
  old.emit({ type: 'pong' });
  old.drop();
  expect(onEvent).toHaveBeenCalledTimes(1);
  expect(onDrop).not.toHaveBeenCalled();
});

it.each([
  ['the session has ended', (_, socket) => socket.drop(CLOSE_SESSION_ENDED), 1],
  ['it is closed', (events) => events.close(), 0],
])('never reconnects once %s', (_, end, endings) => {
  const { events, greet, sockets, onSessionEnded } = open();
  end(events, greet());
  events.hurry();
  jest.advanceTimersByTime(HOUR);
  expect(sockets).toHaveLength(1);
  expect(onSessionEnded).toHaveBeenCalledTimes(endings);
});
