import { z } from 'zod';

import { ageOn, COMPANY_MIN_AGE } from '../account/age';
import type { Profile } from '../account/profile';
import { userText } from '../text/userText';
import type { Day } from '../time/days';

export const MAX_MEMBERS = 500;
export const MAX_COMPANIES_PER_USER = 20;

export const roleSchema = z.enum(['employee', 'subcontractor', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const companyFieldsSchema = z.object({
  name: userText(60, 'nameTooLong').min(1, 'nameRequired'),
});

/** A user's own link to a company. */
export const membershipSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  role: roleSchema,
  /** Epoch milliseconds. The company sees nothing from before it. */
  joinedAt: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** All that an admin learns of a person. The id is the membership's, so no two companies share it. */
export const memberSchema = z.object({ id: z.string(), name: z.string(), role: roleSchema });
export type Member = z.infer<typeof memberSchema>;

export const isAdmin = ({ role }: { role: Role }): boolean => role === 'admin';

export const isLastAdmin = (members: readonly Member[], memberId: string): boolean =>
  members.every((member) => isAdmin(member) === (member.id === memberId));

export const mayUseCompanies = ({ birthDate }: Pick<Profile, 'birthDate'>, today: Day): boolean =>
  ageOn(today, birthDate) >= COMPANY_MIN_AGE;
