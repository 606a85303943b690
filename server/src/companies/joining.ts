import {
  INVITE_LIFETIME_MS,
  inviteCodeFrom,
  MAX_OPEN_INVITES,
} from '@planner/core/companies/inviteCode';
import {
  isAdmin,
  MAX_COMPANIES_PER_USER,
  MAX_MEMBERS,
  mayUseCompanies,
  type Membership,
} from '@planner/core/companies/membership';
import { Refusal } from '@planner/core/refusals/refusal';
import type { Book } from '@planner/core/sync/book';
import { editContextOf } from '@planner/core/sync/edits';
import { and, eq, gt } from 'drizzle-orm';

import { limitFailures } from '../auth/attempts';
import { keyedHash } from '../auth/keyedHash';
import type { Tx } from '../db/database';
import { signedIn } from '../http/procedures';
import type { Services } from '../services';
import { changeRows } from '../sync/changeRows';
import { readRows } from '../sync/storedRows';
import { changeCompany, onceFor, tell } from './changeCompany';
import { companies, inviteCodes } from './tables';
import { requireAdmin } from './team';

const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;

const hashOfCode = ({ secretKey }: Services, code: string) => keyedHash(secretKey, `code ${code}`);

/** A retry needs the same code again. The stored reply holds only its seed, useless without the key. */
const codeOfSeed = ({ secretKey }: Services, seed: string) =>
  inviteCodeFrom(Buffer.from(keyedHash(secretKey, `code seed ${seed}`), 'base64url'));

async function requireAdult(book: Book, now: number) {
  const { profile, today } = await editContextOf(book, now);
  if (!mayUseCompanies(profile, today)) throw new Refusal('tooYoungForCompanies');
  return profile;
}

async function addMembership(book: Book, membership: Membership) {
  if ((await book.list('memberships')).length >= MAX_COMPANIES_PER_USER) {
    throw new Refusal('tooManyCompanies', { limit: MAX_COMPANIES_PER_USER });
  }
  book.insert('memberships', membership);
}

const create = signedIn.companies.create.handler(async ({ input, context: { services, user } }) => {
  const change = { actorId: user.id, once: onceFor('create', input) };
  const { result, cursor } = await changeRows(services, change, async ({ tx, book, now }) => {
    await requireAdult(book, now);
    const link = { companyId: services.newId(), companyName: input.name };
    await tx.insert(companies).values({ id: link.companyId, name: input.name });
    await addMembership(book, { id: services.newId(), ...link, role: 'admin', joinedAt: now });
    return link.companyId;
  });
  return { companyId: result, cursor };
});

const invite = signedIn.companies.invite.handler(async ({ input, context }) => {
  const { services, user } = context;
  const { companyId, role } = input;
  const change = { once: onceFor('invite', input), scope: { companyId } };
  const { seed, ...reply } = await changeCompany(context, change, async ({ tx, team, now }) => {
    requireAdmin(team, user.id);
    const isOpen = and(eq(inviteCodes.companyId, companyId), gt(inviteCodes.expiresAt, now));
    if ((await tx.$count(inviteCodes, isOpen)) >= MAX_OPEN_INVITES) {
      throw new Refusal('tooManyInvites', { limit: MAX_OPEN_INVITES });
    }
    const seed = services.newId();
    const codeHash = hashOfCode(services, codeOfSeed(services, seed));
    const expiresAt = now + INVITE_LIFETIME_MS;
    await tx
      .insert(inviteCodes)
      .values({ codeHash, companyId, role, createdBy: user.id, expiresAt });
    return { seed, expiresAt };
  });
  return { ...reply, code: codeOfSeed(services, seed) };
});

const join = signedIn.companies.join.handler(async ({ input, context }) => {
  const { services, user, address } = context;
  // First, so that a minor gets the same answer for any code.
  const profile = await readRows(services.db, user.id, (book) =>
    requireAdult(book, services.now()),
  );

  const isThisCode = and(
    eq(inviteCodes.codeHash, hashOfCode(services, input.code)),
    gt(inviteCodes.expiresAt, services.now()),
  );
  const change = {
    once: onceFor('join', input),
    scope: async (tx: Tx) => (await tx.select().from(inviteCodes).where(isThisCode))[0],
    whenMissing: 'inviteCodeInvalid' as const,
  };
  const limits = {
    [`invite code by ${address}`]: FAILURES_PER_ADDRESS,
    [`invite code as ${user.id}`]: FAILURES_PER_ACCOUNT,
  };
  return limitFailures(services, limits, () =>
    changeCompany(context, change, async (changing) => {
      const { tx, book, now, company, team } = changing;
      // A refusal below rolls this back, so the code is not used up.
      const [code] = await tx.delete(inviteCodes).where(isThisCode).returning();
      if (!code) throw new Refusal('inviteCodeInvalid');
      if (team.some(({ userId }) => userId === user.id)) throw new Refusal('alreadyMember');
      if (team.length >= MAX_MEMBERS) throw new Refusal('companyFull', { limit: MAX_MEMBERS });

      const link = { companyId: company.id, companyName: company.name };
      await addMembership(book, { id: services.newId(), ...link, role: code.role, joinedAt: now });
      const about = { userId: user.id, name: profile.displayName };
      await tell(changing, team.filter(isAdmin), { event: 'memberJoined', about });
      return link;
    }),
  );
});

export const joiningRoutes = { create, invite, join };
