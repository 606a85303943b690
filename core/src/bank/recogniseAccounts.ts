import type { Book } from '../sync/book';
import type { Institution, ProviderAccount } from './aggregator';
import type { BankAccount } from './link';

type Likeness = (known: BankAccount, listed: ProviderAccount) => boolean;

const isSameKind: Likeness = (known, listed) =>
  known.type === listed.type && known.currency === listed.currency && known.mask === listed.mask;

export interface RecognisedAccounts {
  /** Our account ids by the provider's. */
  idOf: Map<string, string>;
  /** Known accounts that came under a new link or a new id. */
  relinkedAccountIds: Set<string>;
}

/** Stores a link's accounts. One seen before under any link keeps its id, and so its rows. */
export async function recogniseAccounts(
  book: Book,
  link: { id: string; institution: Institution },
  listed: readonly ProviderAccount[],
  newId: () => string,
): Promise<RecognisedAccounts> {
  const { id: institutionId, name: institutionName } = link.institution;
  const unclaimed = new Set(await book.list('bankAccounts', { where: { institutionId } }));
  const knownAs = new Map<ProviderAccount, BankAccount>();
  const hasSameId: Likeness = (known, { id }) => known.linkId === link.id && known.providerId === id;
  const likenesses: Likeness[] = [
    hasSameId,
    (known, account) => isSameKind(known, account) && known.name === account.name,
    (known, account) => isSameKind(known, account) && known.mask !== '',
  ];
  for (const isLike of likenesses) {
    for (const account of listed.filter((one) => !knownAs.has(one))) {
      const known = [...unclaimed].find((one) => isLike(one, account));
      if (known && unclaimed.delete(known)) knownAs.set(account, known);
    }
  }

  const result: RecognisedAccounts = { idOf: new Map(), relinkedAccountIds: new Set() };
  for (const account of listed) {
    const known = knownAs.get(account);
    const id = known?.id ?? newId();
    const row = { ...account, id, providerId: account.id, linkId: link.id, institutionId, institutionName };
    if (known) book.update('bankAccounts', known, row);
    else book.insert('bankAccounts', row);
    result.idOf.set(account.id, id);
    if (known && !hasSameId(known, account)) result.relinkedAccountIds.add(id);
  }
  for (const account of unclaimed) {
    if (account.linkId === link.id) book.update('bankAccounts', account, { isClosed: true });
  }
  return result;
}
