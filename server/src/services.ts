import { randomUUID } from 'node:crypto';

import { type Logger, pino } from 'pino';

import { createMailer, type Mailer } from './auth/mailer';
import type { Database } from './db/database';
import { loadSecretKey } from './secretKey';
import type { Settings } from './settings';

/** Everything that handlers and jobs take from outside. */
export interface Services {
  settings: Settings;
  db: Database;
  log: Logger;
  /** Epoch milliseconds. */
  now: () => number;
  newId: () => string;
  secretKey: Buffer;
  mailer: Mailer;
}

export function createServices(settings: Settings, db: Database, now = Date.now): Services {
  return {
    settings,
    db,
    log: pino({ level: settings.logLevel }),
    now,
    newId: randomUUID,
    secretKey: loadSecretKey(settings),
    mailer: createMailer(settings),
  };
}
