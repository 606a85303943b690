import { removeAccounts, unlink } from '@planner/core/bank/unlink';
import { Refusal } from '@planner/core/refusals/refusal';

import { signedIn } from '../http/procedures';
import { changeRows } from '../sync/changeRows';
import { readRows } from '../sync/storedRows';
import { scheduleLinkJob } from './connections';
import { linkBank, repairLink, requirePremium } from './linking';
import { runScript } from './sample/sampleStore';
import { syncLink } from './syncLink';
import { forgetWithdrawnOfRemovedAccounts } from './withdrawnRows';

const { bank } = signedIn;

export const bankRoutes = {
  provider: bank.provider.handler(({ context: { services } }) => ({
    provider: services.settings.sampleProviders ? 'sample' : 'none',
  })),

  link: bank.link.handler(({ input: { id, grant }, context: { services, user } }) =>
    linkBank(services, { userId: user.id, id }, grant),
  ),

  repair: bank.repair.handler(({ input: { id, grant }, context: { services, user } }) =>
    repairLink(services, { userId: user.id, id }, grant),
  ),

  unlink: bank.unlink.handler(({ input: { id, rows }, context: { services, user } }) =>
    changeRows(services, { actorId: user.id }, async (changing) => {
      await unlink(changing.book, id, rows);
      await forgetWithdrawnOfRemovedAccounts(changing, user.id);
      await scheduleLinkJob(changing.tx, 'removeBankLink', { userId: user.id, id }, changing.now);
    }),
  ),

  removeAccount: bank.removeAccount.handler(({ input: { id }, context: { services, user } }) =>
    changeRows(services, { actorId: user.id }, async (changing) => {
      const { linkId } = await changing.book.require('bankAccounts', id);
      if (linkId !== null) throw new Refusal('bankAccountStillLinked');
      await removeAccounts(changing.book, [id]);
      await forgetWithdrawnOfRemovedAccounts(changing, user.id);
    }),
  ),

  sync: bank.sync.handler(async ({ context: { services, user } }) => {
    const links = await readRows(services.db, user.id, async (book) => {
      await requirePremium(book, services.now());
      return book.list('bankLinks');
    });
    const refs = links.map(({ id }) => ({ userId: user.id, id }));
    const nextTimes = await Promise.all(refs.map((ref) => syncLink(services, ref)));
    return changeRows(services, { actorId: user.id }, async ({ tx }) => {
      for (const [index, ref] of refs.entries()) {
        const dueAt = nextTimes[index];
        if (dueAt !== undefined) await scheduleLinkJob(tx, 'syncBankLink', ref, dueAt);
      }
    });
  }),

  scriptSample: bank.scriptSample.handler(async ({ input, context: { services, user } }) => {
    if (!services.settings.sampleProviders) throw new Refusal('noBankProvider');
    await readRows(services.db, user.id, async (book, tx) => {
      const { currency } = await requirePremium(book, services.now());
      await runScript(tx, { userId: user.id, id: input.bank, currency }, input.steps);
    });
    return {};
  }),
};
