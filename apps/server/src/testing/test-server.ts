import { CITIES, offsetByMetres, type Category, type City, type LatLng } from '@crowd/core';
import type { Context, Replacements } from '../context';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { JOBS } from '../jobs/schedule';
import type { Mail } from '../mail/mailer';
import { startServer, type RunningServer } from '../server';
import { readSettings } from '../settings';
import { ApiClient } from './api-client';
import { createScratchDatabase, type ScratchDatabase } from './scratch-database';
import { TestClock } from './test-clock';
import { TestUser } from './test-user';

export const MODERATOR_EMAIL = 'moderator@example.com';

interface Options {
  clock?: TestClock;
  env?: Record<string, string>;
  replacements?: Replacements;
  /** Shares another server's database; needs PostgreSQL. */
  beside?: TestServer;
}

export interface TestPlace extends LatLng {
  id: string;
  name: string;
  area: string;
  category: Category;
  city: City;
}

/** The real server on a real database, with a clock to move and an inbox to read. */
export class TestServer {
  readonly mail: Mail[] = [];
  readonly anonymous = new ApiClient(this);
  url = '';
  private running?: RunningServer;
  private placesAdded = 0;

  private constructor(
    readonly database: ScratchDatabase,
    readonly clock: TestClock,
    private readonly options: Options,
  ) {}

  static async start(options: Options = {}): Promise<TestServer> {
    const database = options.beside?.database ?? (await createScratchDatabase());
    const clock = options.clock ?? options.beside?.clock ?? new TestClock();
    const server = new TestServer(database, clock, options);
    await server.resume();
    return server;
  }

  get context(): Context {
    if (!this.running) throw new Error('The server is stopped');
    return this.running.context;
  }

  /** Comes back on the same port and database. */
  async resume(): Promise<void> {
    const { env, replacements } = this.options;
    const PORT = this.url ? new URL(this.url).port : '0';
    const settings = { PORT, MODERATOR_EMAILS: MODERATOR_EMAIL, ...this.database.env, ...env };
    const inbox = { send: async (mail: Mail) => void this.mail.push(mail) };
    this.running = await startServer(readSettings(settings), {
      clock: this.clock,
      mailer: env?.SMTP_URL ? undefined : inbox,
      catalogue: null,
      ...replacements,
    });
    this.url = this.running.url;
  }

  async stop(): Promise<void> {
    await this.running?.close();
    this.running = undefined;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.resume();
  }

  async close(): Promise<void> {
    await this.stop();
    if (!this.options.beside) await this.database.drop();
  }

  /** Runs every job now, instead of waiting for its turn. */
  async runJobs(): Promise<void> {
    for (const job of JOBS) await job.run(this.context);
  }

  lastCodeFor(email: string): string {
    const code = this.mail.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No code was sent to ${email}`);
    return code;
  }

  /** A verified address: a full session if it has an account, else one that may only make it. */
  async signIn(email: string): Promise<ApiClient> {
    await this.anonymous.post('/auth/code', { email });
    const code = this.lastCodeFor(email);
    return new ApiClient(
      this,
      (await this.anonymous.post('/auth/verify', { email, code })).body.token,
    );
  }

  async signUp(
    given: { email?: string; handle?: string; displayName?: string; city?: City } = {},
  ): Promise<TestUser> {
    const { handle = `u${newId()}`, email = `${handle}@example.com`, ...rest } = given;
    const verified = await this.signIn(email);
    const profile = { birthDate: '1995-06-15', city: 'BLR', displayName: handle, handle, ...rest };
    const { status, body } = await verified.post('/users', profile);
    if (status !== 201) throw new Error(`Sign-up failed: ${JSON.stringify(body)}`);
    return new TestUser(this, verified.token as string, body.user);
  }

  signUpMany(people: number): Promise<TestUser[]> {
    return Promise.all(Array.from({ length: people }, () => this.signUp()));
  }

  /** A fictional café (capacity 40), unless told otherwise; each is 2 km from the one before. */
  async addPlace(given: Partial<TestPlace> = {}): Promise<TestPlace> {
    const { city = 'BLR' } = given;
    const number = ++this.placesAdded;
    const place: TestPlace = {
      id: newId(),
      name: `Test Place ${number}`,
      area: 'Test Area',
      category: 'cafe',
      city,
      ...offsetByMetres(CITIES[city].centre, (number - 1) * 2000),
      ...given,
    };
    const { id, category, name, area, lat, lng } = place;
    const source = { sourceName: name, sourceArea: area, sourceLat: lat, sourceLng: lng };
    await transact(this.context, async ({ db, publish }) => {
      await db
        .insertInto('places')
        .values({ id, city, category, ...source })
        .execute();
      publish({ kind: 'city', event: { type: 'places.changed', city } });
    });
    return place;
  }

  /** Each count comes from a new person standing at the place. */
  async count(place: LatLng & { id: string }, ...counts: number[]): Promise<void> {
    for (const count of counts) {
      const { status, body } = await (await this.signUp()).scan(place, count);
      if (status !== 201) throw new Error(`Scan failed: ${JSON.stringify(body)}`);
    }
  }
}
