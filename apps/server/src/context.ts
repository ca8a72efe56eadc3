import { Sessions } from './accounts/sessions';
import { systemClock, type Clock } from './clock';
import { openDatabase, type Db } from './db/open';
import { createLog, type Log } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import { LocalPushGateway, type PushGateway } from './notifications/push-gateway';
import { CityLists } from './places/city-lists';
import { Bus } from './realtime/bus';
import { createCitySearches, type CitySearches } from './search/city-searches';
import { Boards } from './rewards/boards';
import type { Settings } from './settings';
import { shippedFiles } from './shipped-files';
import { loadCatalogue } from './venues/load-catalogue';

/** Everything that a route, job or command works with. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  bus: Bus;
  mailer: Mailer;
  push: PushGateway;
  sessions: Sessions;
  cityLists: CityLists;
  boards: Boards;
  citySearches: CitySearches;
  /** Set only by the demo, whose people and counts are simulated. */
  demo: boolean;
  close(): Promise<void>;
}

export type Replacements = Partial<Pick<Context, 'clock' | 'log' | 'mailer' | 'push' | 'demo'>> & {
  /** A folder to load in place of the built-in catalogue; null loads none. */
  catalogue?: string | null;
};

/** Opens the database and brings it up to date, the catalogue included. */
export async function openContext(
  settings: Settings,
  replacements: Replacements = {},
): Promise<Context> {
  const { clock = systemClock, log = createLog(settings.production), demo = false } = replacements;
  const db = await openDatabase(settings);
  const bus = new Bus(settings.databaseUrl, log);
  const context: Context = {
    settings,
    clock,
    log,
    db,
    bus,
    demo,
    mailer: replacements.mailer ?? createMailer(settings),
    push: replacements.push ?? new LocalPushGateway(log),
    sessions: new Sessions(db, clock, bus),
    cityLists: new CityLists(db, clock, bus),
    citySearches: createCitySearches(db, bus),
    boards: new Boards(db, bus),
    async close() {
      await bus.close();
      await db.destroy();
    },
  };
  const { catalogue = shippedFiles.catalogue } = replacements;
  try {
    if (catalogue) await loadCatalogue(context, catalogue);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
}
