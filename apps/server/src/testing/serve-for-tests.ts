import { afterAll } from 'vitest';
import { TestServer } from './test-server';

/** One server for a whole test file: `const server = await serveForTests();`. */
export async function serveForTests(
  ...options: Parameters<typeof TestServer.start>
): Promise<TestServer> {
  const server = await TestServer.start(...options);
  afterAll(() => server.close());
  return server;
}
