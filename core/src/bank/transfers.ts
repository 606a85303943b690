import type { Book } from '../sync/book';
import { foldText } from '../text/userText';
import { type BankRow, byContent, isBankRow, updateBankRow } from './bankRow';
import { type Candidate, firstFree } from './matching';
import { nearbyFinder } from './nearby';
import { readAffected, type Scope } from './scope';

const TRANSFER_DAYS = 4;

const TRANSFER_WORDS =
  /\b(payments?|pymt|pmt|e-?payment|autopay|transfers?|transf|xfer|trf|tfr|pagos?|transferencias?|traspasos?|spei|liquidacion)\b/;

export const readsAsTransfer = (description: string): boolean =>
  TRANSFER_WORDS.test(foldText(description));

const saysTransfer = ({ bank }: BankRow) => bank.transferMark ?? bank.looksLike === 'transfer';

const canBeLeg = ({ bank, mergedWith }: BankRow) =>
  !bank.isHidden && bank.transferMark !== false && mergedWith?.state !== 'fixed';

const amountKey = (row: BankRow) => `${row.currency}${row.amountCents}`;

/** Legs that both say so come first, so that a purchase of the same amount cannot take a leg. */
function transferCandidates(rows: readonly BankRow[]): Candidate<BankRow>[] {
  const legs = rows.filter(canBeLeg);
  const saidAmounts = new Set(legs.filter(saysTransfer).map(({ amountCents }) => amountCents));
  const possible = legs.filter(({ amountCents }) => saidAmounts.has(amountCents));
  const creditsNear = nearbyFinder(
    possible.filter(({ type }) => type === 'income'),
    amountKey,
    byContent,
  );
  const bothSay: Candidate<BankRow>[] = [];
  const oneSays: Candidate<BankRow>[] = [];
  for (const debit of possible.filter(({ type }) => type === 'expense').sort(byContent)) {
    for (const credit of creditsNear(amountKey(debit), debit.date, TRANSFER_DAYS)) {
      if (credit.accountId === debit.accountId) continue;
      if (saysTransfer(debit) && saysTransfer(credit)) bothSay.push([debit, credit]);
      else if (saysTransfer(debit) || saysTransfer(credit)) oneSays.push([debit, credit]);
    }
  }
  return [...bothSay, ...oneSays];
}

/** Finds money that only moved between the user's own accounts. */
export async function markTransfers(book: Book, scope: Scope): Promise<void> {
  const { nodes, candidates, affected } = await readAffected(
    scope,
    TRANSFER_DAYS,
    async (months) => {
      const rows = (await book.list('transactions', months)).filter(isBankRow);
      return { nodes: rows, candidates: transferCandidates(rows) };
    },
  );
  const legs = new Set(firstFree(candidates).flat());
  for (const row of nodes) {
    const isTransfer = row.bank.transferMark ?? legs.has(row);
    if (affected.has(row) && isTransfer !== row.bank.isTransfer) {
      scope.add(updateBankRow(book, row, { isTransfer }));
    }
  }
}
