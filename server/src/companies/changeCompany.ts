import { isAdmin } from '@planner/core/companies/membership';
import { Refusal, type RefusalData } from '@planner/core/refusals/refusal';
import { eq } from 'drizzle-orm';

import type { SignedInUser } from '../auth/sessions';
import type { Tx } from '../db/database';
import { type Notice, notify } from '../push/notify';
import type { Services } from '../services';
import { type Change, changeRows, type Changing } from '../sync/changeRows';
import { companies } from './tables';
import { readTeam, type TeamMember } from './team';

export interface Caller {
  services: Services;
  user: Pick<SignedInUser, 'id'>;
}

/** The company that an action is about, and the members besides its admins whose rows may change. */
export interface Scope {
  companyId: string;
  touches?: (member: TeamMember) => boolean;
}

interface CompanyChange {
  once?: Change['once'];
  scope: Scope | ((tx: Tx) => Promise<Scope | undefined>);
  whenMissing?: RefusalData['code'];
}

export interface ChangingCompany extends Changing {
  actorId: string;
  company: typeof companies.$inferSelect;
  team: TeamMember[];
  /** The members that `touches` chose. */
  touched: TeamMember[];
}

/** Tells a retry of this action from another use of its key. */
export const onceFor = (action: string, { key, ...request }: { key: string }) => ({
  key,
  request: [action, request],
});

/**
 * `changeRows` for a company's action. The company is locked before its users, so its team cannot
 * change meanwhile. The reply is flat: the actor's cursor beside whatever `work` returns.
 */
export async function changeCompany<Result extends object | void>(
  { services, user }: Caller,
  { once, scope, whenMissing = 'notFound' }: CompanyChange,
  work: (changing: ChangingCompany) => Promise<Result>,
) {
  let locked: Pick<ChangingCompany, 'company' | 'team' | 'touched'> | undefined;

  // This must not refuse: a retry is owed its first reply, even if the company has since closed.
  async function others(tx: Tx) {
    const found = typeof scope === 'function' ? await scope(tx) : scope;
    if (!found) return [];
    const isThisCompany = eq(companies.id, found.companyId);
    const [company] = await tx.select().from(companies).where(isThisCompany).for('no key update');
    if (!company) return [];
    const team = await readTeam(tx, company.id);
    locked = { company, team, touched: team.filter((member) => found.touches?.(member)) };
    return [...team.filter(isAdmin), ...locked.touched].map(({ userId }) => userId);
  }

  const { result, cursor } = await changeRows(
    services,
    { actorId: user.id, once, others },
    (changing) => {
      if (!locked) throw new Refusal(whenMissing);
      return work({ ...changing, ...locked, actorId: user.id });
    },
  );
  return { ...(result as Exclude<Result, void> | undefined), cursor } as {
    cursor: number;
  } & (Result extends object ? Result : unknown);
}

/** Notifies members of what the actor did. The actor is not told. */
export async function tell(
  changing: ChangingCompany,
  recipients: readonly { userId: string }[],
  notice: Omit<Notice, 'companyName' | 'refId'> & { refId?: string },
): Promise<void> {
  const { id: refId, name: companyName } = changing.company;
  for (const { userId } of recipients) {
    if (userId !== changing.actorId)
      await notify(changing, userId, { refId, companyName, ...notice });
  }
}
