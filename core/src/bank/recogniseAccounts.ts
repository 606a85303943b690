import type { Book } from '../sync/book';
import type { Institution, ProviderAccount } from './aggregator';
import type { BankAccount } from './link';

type Likeness = (known: BankAccount, listed: ProviderAccount) => boolean;

const isSameKind: Likeness = (known, listed) =>
  known.type === listed.type && known.currency === listed.currency && known.mask === listed.mask;

interface RecognisedAccounts {
  /** Our account ids by the provider's. Null for an account that a newer link serves. */
  idOf: Map<string, string | null>;
  /** Known accounts that came under a new link or a new id. */
  relinkedAccountIds: Set<string>;
}

export interface Listing {
  link: { id: string; institution: Institution };
  accounts: readonly ProviderAccount[];
  /** The sync read the history from its start, as a link's first one does. */
  isWholeHistory: boolean;
}

/** Stores a link's accounts. One seen before under any link keeps its id, and so its rows. */
export async function recogniseAccounts(
  book: Book,
  { link, accounts: listed, isWholeHistory }: Listing,
  newId: () => string,
): Promise<RecognisedAccounts> {
  const { id: institutionId, name: institutionName } = link.institution;
  const unclaimed = new Set(await book.list('bankAccounts', { where: { institutionId } }));
  const knownAs = new Map<ProviderAccount, BankAccount>();
  const hasSameId: Likeness = (known, { id }) =>
    known.linkId === link.id && known.providerId === id;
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
    if (known?.linkId && known.linkId !== link.id && !isWholeHistory) {
      result.idOf.set(account.id, null);
      continue;
    }
    const id = known?.id ?? newId();
    const row = {
      ...account,
      id,
      providerId: account.id,
      linkId: link.id,
      institutionId,
      institutionName,
    };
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
