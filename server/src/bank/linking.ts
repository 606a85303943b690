import { isPremium, PROFILE_ID } from '@planner/core/account/profile';
import { AggregatorError, type LinkRequest } from '@planner/core/bank/aggregator';
import { MAX_LINKS } from '@planner/core/bank/link';
import { Refusal } from '@planner/core/refusals/refusal';
import type { Book } from '@planner/core/sync/book';

import type { Services } from '../services';
import { changeRows, type Changing } from '../sync/changeRows';
import { askAggregator } from './askAggregator';
import { isConnection, type LinkRef, readConnection, scheduleLinkJob } from './connections';
import { openToken, sealToken } from './sealedToken';
import { bankConnections } from './tables';

export async function requirePremium(book: Book, now: number) {
  const profile = await book.require('profiles', PROFILE_ID);
  if (!isPremium(profile, now)) throw new Refusal('bankNeedsPremium');
  return profile;
}

function signIn(services: Services, request: LinkRequest) {
  if (!services.aggregator) throw new Refusal('noBankProvider');
  return askAggregator(services, (bank) => bank.createLink(request)).catch((fault: unknown) => {
    if (!(fault instanceof AggregatorError)) throw fault;
    throw new Refusal(fault.failure === 'login_required' ? 'bankLoginFailed' : 'bankUnavailable');
  });
}

/** The home currency, or null when this request has already made its link. */
async function checkNewLink({ book, tx, now }: Changing, ref: LinkRef) {
  const { currency } = await requirePremium(book, now);
  const links = await book.list('bankLinks');
  if (links.some(({ id }) => id === ref.id)) return null;
  if (await readConnection(tx, ref)) throw new Refusal('alreadyExists');
  if (links.length >= MAX_LINKS) throw new Refusal('tooManyBankLinks', { limit: MAX_LINKS });
  return currency;
}

export async function linkBank(services: Services, ref: LinkRef, grant: string) {
  const { userId, id } = ref;
  const checked = await changeRows(services, { actorId: userId }, (changing) =>
    checkNewLink(changing, ref),
  );
  if (checked.result === null) return checked;

  // The aggregator is called outside the lock, so the checks run again afterwards.
  const { linkId, institution, isSample } = await signIn(services, {
    userRef: userId,
    grant,
    currency: checked.result,
  });
  const giveBack = () => askAggregator(services, (bank) => bank.removeLink(linkId));
  const saved = await changeRows(services, { actorId: userId }, async (changing) => {
    if ((await checkNewLink(changing, ref)) === null) return false;
    const { book, tx, now } = changing;
    book.insert('bankLinks', {
      id,
      institutionId: institution.id,
      institutionName: institution.name,
      status: 'importing',
      lastSync: null,
      fetchedRows: 0,
      isSample,
    });
    await tx
      .insert(bankConnections)
      .values({ ...ref, sealedToken: sealToken(services.secretKey, userId, linkId) });
    await scheduleLinkJob(tx, 'syncBankLink', ref, now);
    return true;
  }).catch(async (fault: unknown) => {
    await giveBack();
    throw fault;
  });
  if (!saved.result) await giveBack();
  return saved;
}

async function requireRepairable({ book, tx, now }: Changing, ref: LinkRef) {
  const link = await book.require('bankLinks', ref.id);
  const { currency } = await requirePremium(book, now);
  const connection = await readConnection(tx, ref);
  if (!connection) throw new Refusal('notFound');
  return { link, connection, currency };
}

/** Signs in again on the same link, which keeps its cursor unless its token was lost. */
export async function repairLink(services: Services, ref: LinkRef, grant: string) {
  const { secretKey } = services;
  const { userId } = ref;
  const { result: before } = await changeRows(services, { actorId: userId }, (changing) =>
    requireRepairable(changing, ref),
  );
  const repairLinkId = openToken(secretKey, userId, before.connection.sealedToken);
  const { linkId, institution } = await signIn(services, {
    userRef: userId,
    grant,
    currency: before.currency,
    repairLinkId,
  });
  if (linkId !== repairLinkId && institution.id !== before.link.institutionId) {
    await askAggregator(services, (bank) => bank.removeLink(linkId));
    throw new Refusal('bankLoginFailed');
  }

  return changeRows(services, { actorId: userId }, async (changing) => {
    const { link, connection } = await requireRepairable(changing, ref);
    changing.book.update('bankLinks', link, {
      status: link.lastSync === null ? 'importing' : 'ok',
    });
    const sealedToken = sealToken(secretKey, userId, linkId);
    const cursor = repairLinkId === undefined ? null : connection.cursor;
    await changing.tx
      .update(bankConnections)
      .set({ sealedToken, cursor, version: connection.version + 1, failures: 0 })
      .where(isConnection(ref));
    await scheduleLinkJob(changing.tx, 'syncBankLink', ref, changing.now);
  });
}
