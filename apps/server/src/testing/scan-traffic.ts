import { setTimeout as sleep } from 'node:timers/promises';
import type { Answer } from './api-client';
import type { TestPlace } from './test-server';
import type { TestUser } from './test-user';

const AT_ONCE = 8;

interface ScanTraffic {
  /** Ids of the scans that were answered 201. */
  acknowledged: string[];
  /** Every other answer. Requests that got none are left out. */
  refused: Answer[];
  /** Resolves once so many more scans are acknowledged. */
  afterAnother(scans: number): Promise<void>;
  stop(): Promise<void>;
}

/** Keeps scans flowing to `server.url`, whatever it is at the time, until each person has made six. */
export function startScanTraffic(
  server: { url: string },
  people: TestUser[],
  places: TestPlace[],
): ScanTraffic {
  const queue = places.slice(0, 6).flatMap((_, round) =>
    people.map((person, index) => ({
      person: person.on(server),
      place: places[(index + round) % places.length] as TestPlace,
      count: 10 + ((index * 7 + round) % 20),
    })),
  );
  const acknowledged: string[] = [];
  const refused: Answer[] = [];
  let stopped = false;

  async function sendUntilEmpty(): Promise<void> {
    for (let next = queue.shift(); next && !stopped; next = queue.shift()) {
      const answer = await next.person.scan(next.place, next.count).catch(() => undefined);
      if (answer?.status === 201) acknowledged.push(answer.body.scan.id);
      else {
        if (answer) refused.push(answer);
        if (answer?.status !== 409) queue.unshift(next);
        await sleep(50);
      }
    }
  }

  const senders = Array.from({ length: AT_ONCE }, sendUntilEmpty);
  let finished = false;
  void Promise.all(senders).then(() => (finished = true));
  return {
    acknowledged,
    refused,
    async afterAnother(scans) {
      for (
        const target = acknowledged.length + scans;
        acknowledged.length < target;
        await sleep(1)
      ) {
        if (finished) throw new Error('The traffic ran out of scans');
      }
    },
    async stop() {
      stopped = true;
      await Promise.all(senders);
    },
  };
}
