import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit, type EditContext } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { foldText } from '../text/userText';
import { kindSchema, typeFieldsSchema } from './activityType';
import { typeName } from './defaultTypes';

const MAX_TYPES = 100;

async function requireOwnName(book: Book, id: string, name: string, { profile }: EditContext) {
  const others = (await book.list('activityTypes')).filter((type) => type.id !== id);
  if (others.some((type) => foldText(typeName(type, profile.locale)) === foldText(name))) {
    throw new Refusal('typeNameTaken', { field: 'name' });
  }
  return others;
}

const createType = defineEdit(
  'activityType.create',
  { id: idSchema, fields: typeFieldsSchema.extend({ kind: kindSchema }) },
  async ({ id, fields }, book, context) => {
    const others = await requireOwnName(book, id, fields.name, context);
    if (others.length >= MAX_TYPES) throw new Refusal('tooManyTypes', { limit: MAX_TYPES });
    book.insert('activityTypes', { ...fields, id });
  },
);

const updateType = defineEdit(
  'activityType.update',
  { id: idSchema, changes: fieldChangesSchema(typeFieldsSchema) },
  async ({ id, changes }, book, context) => {
    const type = await book.require('activityTypes', id);
    // A default name is whatever the device's language made it.
    const name = type.name ?? changes.name?.from ?? typeName(type, context.profile.locale);
    const patch = mergeFields({ name, color: type.color }, changes);
    if (patch.name) await requireOwnName(book, id, patch.name, context);
    book.update('activityTypes', type, patch);
  },
);

const deleteType = defineEdit(
  'activityType.delete',
  { id: idSchema, reassignTo: idSchema.nullable() },
  async ({ id, reassignTo }, book) => {
    const type = await book.require('activityTypes', id);
    if ((await book.list('activityTypes')).length === 1) throw new Refusal('lastType');
    book.remove('activityTypes', type);
    const heir = reassignTo === null ? null : await book.require('activityTypes', reassignTo);

    const activities = await book.list('activities', { where: { typeId: id } });
    const marks = await book.list('occurrenceMarks', { where: { details: { typeId: id } } });
    if (activities.length + marks.length === 0) return;
    if (!heir) throw new Refusal('typeInUse');

    const patch = { typeId: heir.id, kind: heir.kind };
    for (const activity of activities) {
      book.update('activities', activity, activity.assignment ? { typeId: heir.id } : patch);
    }
    for (const mark of marks) {
      book.update('occurrenceMarks', mark, { details: { ...mark.details, ...patch } });
    }
  },
);

export const typeEdits = [createType, updateType, deleteType] as const;
