import {
  type AggregatorService,
  type LinkRequest,
  providerAccountSchema,
  providerKey,
  type ProviderPage,
  providerPageSchema,
} from '@planner/core/bank/aggregator';
import { foldPages } from '@planner/core/bank/foldPages';
import { beforeEach, describe, expect, test } from 'vitest';

/** A fresh login at the aggregator's sandbox, whose bank has some history. */
interface Sandbox {
  aggregator: AggregatorService;
  request: LinkRequest;
  /** Makes the bank add a posted debit. */
  spend(amountCents: number): Promise<void>;
  expireLogin(): Promise<void>;
}

/** What the sync relies on. Every `AggregatorService` must pass it. */
export function describeAggregator(name: string, openSandbox: () => Promise<Sandbox>) {
  describe(`${name} as an aggregator`, () => {
    let sandbox: Sandbox;
    let linkId: string;
    beforeEach(async () => {
      sandbox = await openSandbox();
      ({ linkId } = await sandbox.aggregator.createLink(sandbox.request));
    });

    async function read(since: string | null, link = linkId) {
      const pages: ProviderPage[] = [];
      do {
        const cursor = pages.at(-1)?.cursor ?? since;
        pages.push(
          providerPageSchema.parse(await sandbox.aggregator.listTransactions(link, cursor)),
        );
      } while (pages.at(-1)!.hasMore);
      return { ...foldPages(pages), cursor: pages.at(-1)!.cursor };
    }

    test('has the four read-only calls and no other', () => {
      expect(Object.keys(sandbox.aggregator).sort()).toEqual([
        'createLink',
        'listAccounts',
        'listTransactions',
        'removeLink',
      ]);
    });

    test("serves valid rows, each in a listed account, and a card's debt as negative", async () => {
      const { rows } = await read(null);
      const accounts = providerAccountSchema
        .array()
        .parse(await sandbox.aggregator.listAccounts(linkId));
      const accountIds = accounts.map(({ id }) => id);
      expect(rows).not.toHaveLength(0);
      expect(new Set(accountIds).size).toBe(accounts.length);
      expect(rows.filter(({ accountId }) => !accountIds.includes(accountId))).toEqual([]);
      expect(
        accounts.filter(({ type, balanceCents }) => type === 'card' && balanceCents > 0),
      ).toEqual([]);
    });

    test('serves only what changed after a cursor, as often as it is asked', async () => {
      const { cursor } = await read(null);
      expect((await read(cursor)).rows).toEqual([]);
      await sandbox.spend(1234);
      const changes = await read(cursor);
      expect(changes.rows).toMatchObject([{ amountCents: -1234, isPending: false }]);
      expect((await read(cursor)).rows).toEqual(changes.rows);
      expect((await read(changes.cursor)).rows).toEqual([]);
    });

    test('keeps its ids within a link, and its institution and masks across links', async () => {
      const keys = async () =>
        (await read(null)).rows.map(({ accountId, id }) => providerKey(accountId, id)).sort();
      expect(await keys()).toEqual(await keys());
      const [first, second] = [
        await sandbox.aggregator.createLink(sandbox.request),
        await sandbox.aggregator.createLink(sandbox.request),
      ];
      const masks = async (link: string) =>
        (await sandbox.aggregator.listAccounts(link)).map(({ mask }) => mask).sort();
      expect(second.institution.id).toBe(first.institution.id);
      expect(await masks(second.linkId)).toEqual(await masks(first.linkId));
    });

    test('asks for a login until repaired, and then goes on from the same cursor', async () => {
      const { cursor } = await read(null);
      await sandbox.spend(500);
      await sandbox.expireLogin();
      await expect(read(cursor)).rejects.toMatchObject({ failure: 'login_required' });
      const repaired = await sandbox.aggregator.createLink({
        ...sandbox.request,
        repairLinkId: linkId,
      });
      expect((await read(cursor, repaired.linkId)).rows).toMatchObject([{ amountCents: -500 }]);
    });

    test('removes a link for good, and lets that be repeated', async () => {
      await sandbox.aggregator.removeLink(linkId);
      await sandbox.aggregator.removeLink(linkId);
      await expect(sandbox.aggregator.listAccounts(linkId)).rejects.toHaveProperty('failure');
    });
  });
}
