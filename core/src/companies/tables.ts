import { notificationSchema } from '../push/notification';
import { defineTable } from '../sync/defineTable';
import { membershipSchema } from './membership';

export const companyTables = {
  memberships: defineTable(membershipSchema),
  notifications: defineTable(notificationSchema),
};
