import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import packageJson from '../../package.json' with { type: 'json' };
import { newId } from '../db/ids';
import { openPglitePool } from '../db/pglite-pool';

/** With this set, tests run on that PostgreSQL server, each in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const CACHE = fileURLToPath(new URL('../../../../node_modules/.cache/', import.meta.url));
const BLANK_PGLITE = join(
  CACHE,
  `blank-pglite-${packageJson.dependencies['@electric-sql/pglite']}`,
);

/** Making a PGlite cluster takes seconds, and copying one does not. */
async function blankPglite(): Promise<string> {
  if (existsSync(BLANK_PGLITE)) return BLANK_PGLITE;
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  await (await openPglitePool(draft)).end();
  // Another test file may have got there first.
  await rename(draft, BLANK_PGLITE).catch(() => rm(draft, { recursive: true }));
  return BLANK_PGLITE;
}

async function administer(postgresUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface ScratchDatabase {
  /** The settings that point a server or a command at it. */
  env: { DATA_DIR: string; DATABASE_URL: string };
  drop(): Promise<void>;
}

export async function createScratchDatabase(postgresUrl = POSTGRES_URL): Promise<ScratchDatabase> {
  const dataDir = await mkdtemp(join(tmpdir(), 'crowd-test-'));
  const removeDataDir = () => rm(dataDir, { recursive: true, force: true });
  if (!postgresUrl) {
    await cp(await blankPglite(), dataDir, { recursive: true });
    return { env: { DATA_DIR: dataDir, DATABASE_URL: '' }, drop: removeDataDir };
  }

  const name = `test_${newId()}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    async drop() {
      await administer(postgresUrl, `drop database ${name} with (force)`);
      await removeDataDir();
    },
  };
}
