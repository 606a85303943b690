import { relabelCurrency } from '../money/relabelCurrency';
import { defineEdit } from '../sync/defineEdit';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { profileFieldsSchema } from './profile';

const updateProfile = defineEdit(
  'profile.update',
  { changes: fieldChangesSchema(profileFieldsSchema) },
  async ({ changes }, book, { profile }) => {
    const { currency } = book.update('profiles', profile, mergeFields(profile, changes));
    if (currency !== profile.currency) await relabelCurrency(book, profile.currency, currency);
  },
);

export const accountEdits = [updateProfile] as const;
