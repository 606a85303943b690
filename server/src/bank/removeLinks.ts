import type { JobHandler } from '../jobs/jobs';
import type { Services } from '../services';
import { askAggregator } from './askAggregator';
import {
  type Connection,
  isConnection,
  linkOfJob,
  readConnection,
  readConnections,
} from './connections';
import { openToken } from './sealedToken';
import { bankConnections } from './tables';

async function removeAtAggregator(services: Services, connection: Connection): Promise<void> {
  const token = openToken(services.secretKey, connection.userId, connection.sealedToken);
  if (token !== undefined && services.aggregator) {
    await askAggregator(services, (bank) => bank.removeLink(token));
  } else {
    // The secret key has changed or the aggregator is gone, and no retry would mend either.
    services.log.error({ userRef: connection.userId }, 'remove this link at the aggregator');
  }
  await services.db.statement<unknown>((tx) =>
    tx.delete(bankConnections).where(isConnection(connection)),
  );
}

/** Follows an unlink, and is retried until the aggregator has let go. */
export const removeBankLink: JobHandler = async (services, key) => {
  const connection = await services.db.statement((tx) => readConnection(tx, linkOfJob(key)));
  if (connection) await removeAtAggregator(services, connection);
};

/** The first step of deleting an account. Safe to repeat; throws while the aggregator is down. */
export async function removeAllBankLinks(services: Services, userId: string): Promise<void> {
  const connections = await services.db.statement((tx) => readConnections(tx, userId));
  for (const connection of connections) await removeAtAggregator(services, connection);
}
