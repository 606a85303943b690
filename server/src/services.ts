import { randomUUID } from 'node:crypto';

import type { AggregatorService } from '@planner/core/bank/aggregator';
import type { PushSender } from '@planner/core/push/pushService';
import { type Logger, pino } from 'pino';

import { createMailer, type Mailer } from './auth/mailer';
import { localAggregator } from './bank/sample/localAggregator';
import type { ReceiptVerifier } from './billing/receiptVerifier';
import { testReceiptVerifier } from './billing/testStore';
import type { Database } from './db/database';
import { LocalPush } from './push/localPush';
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
  push: PushSender;
  /** Null when the server has no bank provider. */
  aggregator: AggregatorService | null;
  /** Null when nobody sells Premium on this server. */
  receiptVerifier: ReceiptVerifier | null;
}

export function createServices(settings: Settings, db: Database, now = Date.now): Services {
  const secretKey = loadSecretKey(settings);
  return {
    settings,
    db,
    log: pino({ level: settings.logLevel }),
    now,
    newId: randomUUID,
    secretKey,
    mailer: createMailer(settings),
    push: new LocalPush(db),
    aggregator: settings.sampleProviders ? localAggregator({ db, now }) : null,
    receiptVerifier: settings.sampleProviders ? testReceiptVerifier(secretKey) : null,
  };
}
