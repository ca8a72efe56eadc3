import {
  MINUTE,
  offsetByMetres,
  type InboxNotification,
  type LatLng,
  type Plan,
} from '@crowd/core';
import type { Answer } from './api-client';
import type { TestPlace, TestServer } from './test-server';
import type { TestUser } from './test-user';

export async function befriend(user: TestUser, ...others: TestUser[]): Promise<void> {
  for (const other of others) {
    await user.post('/friends/requests', { handle: other.handle });
    await other.post(`/friends/requests/${user.id}/accept`);
  }
}

export async function inboxOf(
  user: TestUser,
  kind?: InboxNotification['kind'],
): Promise<InboxNotification[]> {
  const all: InboxNotification[] = (await user.get('/me/notifications')).body.notifications;
  return all.filter((notification) => !kind || notification.kind === kind);
}

interface PlanGiven {
  owner: TestUser;
  places: TestPlace[];
  going?: TestUser[];
  invited?: TestUser[];
  startsIn?: number;
}

/** A plan made through the API. Its owner is friends with everyone in it. */
export class TestPlan {
  readonly path: string;

  private constructor(readonly id: string) {
    this.path = `/plans/${id}`;
  }

  static async make(server: TestServer, given: PlanGiven): Promise<TestPlan> {
    const { owner, places, going = [], invited = [], startsIn = 30 * MINUTE } = given;
    await befriend(owner, ...going, ...invited);
    const { status, body } = await owner.post('/plans', {
      placeIds: places.map(({ id }) => id),
      startAt: new Date(server.clock.now() + startsIn).toISOString(),
      inviteeIds: [...going, ...invited].map(({ id }) => id),
    });
    if (status !== 201) throw new Error(`No plan was made: ${JSON.stringify(body)}`);
    const plan = new TestPlan(body.plan.id);
    for (const member of going) await plan.answer(member, true);
    return plan;
  }

  async seenBy(user: TestUser): Promise<Plan> {
    return (await user.get(this.path)).body.plan;
  }

  /** The status of each of `members`, as `viewer` is told it. */
  async statuses(viewer: TestUser, ...members: TestUser[]): Promise<(string | undefined)[]> {
    const plan = await this.seenBy(viewer);
    return members.map(({ id }) => plan.members.find(({ userId }) => userId === id)?.status);
  }

  answer(user: TestUser, going: boolean): Promise<Answer> {
    return user.post(`${this.path}/response`, { going });
  }

  promote(by: TestUser, member: TestUser): Promise<Answer> {
    return by.post(`${this.path}/co-owners`, { userId: member.id });
  }

  invite(by: TestUser, ...people: TestUser[]): Promise<Answer> {
    return by.post(`${this.path}/invitations`, { inviteeIds: people.map(({ id }) => id) });
  }

  arrive(user: TestUser, place: LatLng, { metres = 0, manual = true } = {}): Promise<Answer> {
    return user.post(`${this.path}/arrival`, { ...offsetByMetres(place, metres), manual });
  }
}
