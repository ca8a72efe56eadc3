import { test as base, expect, type Page } from '@playwright/test';
import { shippedFiles } from '../../apps/server/src/shipped-files';
import { FRIDAY_EVENING, TestClock } from '../../apps/server/src/testing/test-clock';
import { TestServer } from '../../apps/server/src/testing/test-server';
import { openPhone, type PhoneOptions } from './phone';

interface Fixtures {
  /** The real server on a new database. Its clock runs, from 19:00 on a Friday. */
  server: TestServer;
  phones: Page[];
  /** Opens the web build. An uncaught error in any phone fails the test. */
  phone(options?: PhoneOptions): Promise<Page>;
  /** Moves the server's clock and every open phone's, and runs the jobs that fall due. */
  passTime(milliseconds: number): Promise<void>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await TestServer.start({
      clock: new TestClock(FRIDAY_EVENING, true),
      replacements: { catalogue: shippedFiles.catalogue },
    });
    await provide(server);
    await server.close();
  },

  phones: async ({}, provide) => provide([]),

  phone: async ({ browser, server, phones }, provide) => {
    const errors: Error[] = [];
    await provide((options) =>
      openPhone(browser, server.url, options, (page) => {
        page.on('pageerror', (error) => errors.push(error));
        phones.push(page);
      }),
    );
    await Promise.all(phones.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  passTime: async ({ server, phones }, provide) => {
    await provide(async (milliseconds) => {
      server.clock.advance(milliseconds);
      for (const page of phones) {
        await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + milliseconds);
      }
      await server.runJobs();
    });
  },
});

export { expect };
