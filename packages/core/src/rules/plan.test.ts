import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offsetByMetres } from '../geo';
import { DAY, HOUR, MINUTE } from '../time';
import { arrivalBarFor, venueReached } from './arrival';
import { hasEveryoneArrived, isInPlan, isPossibleStart, memberOf, settlePlan } from './plan';
import {
  newPlan,
  withArrival,
  withBlocksHonoured,
  withCoOwner,
  withEdit,
  withGoing,
  withInvitees,
  withLeaver,
  withoutMember,
} from './plan-changes';
import { viewPlan } from './plan-view';

const START = 10 * DAY;
const PEOPLE = ['owner', 'b', 'c', 'd'];
const allFriends = () => 'friends';
const draft = newPlan({ id: 'p', ownerId: 'owner', placeIds: ['cafe'], startAt: START }, 0);
const invited = withInvitees(draft, ['b', 'c', 'd'], 'owner');
const idsOf = (plan) => plan.members.map(({ userId }) => userId);
const withPairParted = (plan, ...pair) =>
  withBlocksHonoured(plan, (one, other) =>
    one !== other && pair.includes(one) && pair.includes(other) ? 'blocked' : 'none',
  );

test.each([
  ['arrived', true],
  ['arrived left', true],
  ['arrived arrived invited', true],
  ['arrived invited', false],
  ['arrived arrived going', false],
  ['invited left', false],
  ['left', false],
])('with members who are %s, "everyone has arrived" is %s', (statuses, expected) => {
  expect(hasEveryoneArrived(statuses.split(' ').map((status) => ({ status })))).toBe(expected);
});

test('a start may be from 30 minutes ago to 90 days ahead', () => {
  const offsets = [-30 * MINUTE - 1, -30 * MINUTE, 90 * DAY, 90 * DAY + 1];
  expect(offsets.map((offset) => isPossibleStart(START + offset, START))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('the earliest promoted inherits, however often anyone is promoted again', () => {
  const promoted = ['d', 'b', 'd', 'owner'].reduce(withCoOwner, invited);
  expect(withLeaver(promoted, 'owner')).toMatchObject({
    ownerId: 'd',
    coOwnerIds: ['b'],
    cancelled: false,
  });
  expect(withLeaver(invited, 'owner').cancelled).toBe(true);
});

test('a block never unseats the owner, and withdraws an invitation between the two', () => {
  const plan = withInvitees(withGoing(invited, 'b'), ['e'], 'b');
  expect(idsOf(withPairParted(plan, 'b', 'owner'))).toEqual(['owner', 'c', 'd', 'e']);
  expect(idsOf(withPairParted(plan, 'owner', 'b'))).toEqual(['owner', 'c', 'd', 'e']);
  expect(idsOf(withPairParted(plan, 'b', 'e'))).toEqual(['owner', 'b', 'c', 'd']);
  expect(withPairParted(plan, 'b', 'c')).toBe(plan);
});

describe('arrival', () => {
  const cafe = { id: 'cafe', lat: 12.97, lng: 77.6 };
  const pub = { id: 'pub', ...offsetByMetres(cafe, -60) };
  const seen = (plan, now = START) => ({
    ...viewPlan(plan, 'owner', allFriends, now),
    places: [cafe, pub],
  });

  test('it is open from exactly 30 minutes before the start until six hours after', () => {
    const bars = [-30 * MINUTE - 1, -30 * MINUTE, 6 * HOUR - 1, 6 * HOUR].map((offset) =>
      arrivalBarFor(seen(invited), 'owner', START + offset),
    );
    expect(bars).toEqual(['too_early', null, null, 'plan_over']);
    expect(arrivalBarFor(seen(invited), 'b', START)).toBe('not_going');
  });

  test('exactly 75 m passes, and the nearer of two venues wins', () => {
    const reached = (metres) => venueReached(seen(draft), offsetByMetres(cafe, metres), true);
    expect([75, 75.01, -29, -31].map(reached)).toEqual(['cafe', null, 'cafe', 'pub']);
  });

  test('a venue added by someone else counts only by hand, even if it was there once before', () => {
    const edit = (plan, placeIds, by) => withEdit(plan, { placeIds }, by, START);
    const own = edit(invited, ['pub'], 'owner');
    const readded = edit(edit(own, ['cafe'], 'b'), ['cafe', 'pub'], 'b');
    const atPub = offsetByMetres(pub, -50);

    expect(venueReached(seen(own), atPub, false)).toBe('pub');
    expect(venueReached(seen(readded), atPub, false)).toBeNull();
    expect(venueReached(seen(readded), atPub, true)).toBe('pub');
  });

  test('an arrival outlives a small delay, but not a postponement or the loss of its venue', () => {
    const there = withArrival(invited, 'owner', 'cafe', START);
    const statusAfter = (edit) => memberOf(withEdit(there, edit, 'b', START), 'owner').status;

    expect(statusAfter({ startAt: START + 30 * MINUTE })).toBe('arrived');
    expect(statusAfter({ startAt: START + 31 * MINUTE })).toBe('going');
    expect(statusAfter({ placeIds: ['pub', 'cafe'] })).toBe('arrived');
    expect(statusAfter({ placeIds: ['pub'] })).toBe('going');
  });
});

describe('after any history', () => {
  const STEPS = {
    go: withGoing,
    leave: withLeaver,
    depart: withoutMember,
    promote: withCoOwner,
    invite: (plan, by, other) => withInvitees(plan, [other], by),
    block: withPairParted,
    addVenue: (plan, by) => withEdit(plan, { placeIds: ['cafe', 'pub'] }, by, START),
    swapVenue: (plan, by) => withEdit(plan, { placeIds: ['pub'] }, by, START),
    delay: (plan, by) => withEdit(plan, { startAt: plan.startAt + 20 * MINUTE }, by, START),
    arrive: (plan, who) =>
      memberOf(plan, who).status === 'going'
        ? withArrival(plan, who, plan.placeIds[0], START)
        : plan,
  };
  const person = fc.constantFrom(...PEOPLE);
  const step = fc.constantFrom(...Object.keys(STEPS), 'go', 'go', 'arrive', 'arrive', 'arrive');
  const histories = fc.array(fc.tuple(step, person, person), { maxLength: 25, size: 'max' });
  const replay = (history) =>
    history.reduce((plan, [name, who, other]) => {
      const member = memberOf(plan, who);
      const mayAct = member && isInPlan(member) && !plan.cancelled;
      return mayAct ? settlePlan(STEPS[name](plan, who, other), START) : plan;
    }, invited);
  const options = { seed: 5, numRuns: 1000 };

  test('a plan that is not cancelled has an owner in it, and nobody holds two roles', () => {
    const property = fc.property(histories, (history) => {
      const plan = replay(history);
      const editors = plan.cancelled ? plan.coOwnerIds : [plan.ownerId, ...plan.coOwnerIds];
      expect(new Set(editors).size).toBe(editors.length);
      expect(new Set(idsOf(plan)).size).toBe(plan.members.length);
      for (const id of editors) expect(memberOf(plan, id).status).not.toBe('left');
    });
    fc.assert(property, options);
  });

  test('someone who stays away sees the same plan whether or not the non-friends arrived', () => {
    const ties = fc.subarray(PEOPLE);
    const later = fc.constantFrom(0, 6 * HOUR, 13 * HOUR);
    const property = fc.property(histories, person, ties, later, (all, viewer, friends, delay) => {
      const history = all.filter(([name, who]) => name !== 'arrive' || who !== viewer);
      const knowable = history.filter(([name, who]) => name !== 'arrive' || friends.includes(who));
      const tie = (_, other) => (friends.includes(other) ? 'friends' : 'none');
      const view = (steps) => viewPlan(replay(steps), viewer, tie, START + delay);
      expect(view(history)).toEqual(view(knowable));
    });
    fc.assert(property, options);
  });
});
