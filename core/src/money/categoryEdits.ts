import type { Language } from '../account/language';
import { reassignBankCategory } from '../bank/merchantRules';
import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import { foldText } from '../text/userText';
import {
  type Category,
  categoryFieldsSchema,
  type CategoryKind,
  categoryKindSchema,
} from './category';
import { categoryName } from './categoryNames';

const MAX_CATEGORIES = 300;

/** Money out needs an expense category. Money in may take one too, as a refund. */
export async function checkCategoryFor(book: Book, type: CategoryKind, id: string): Promise<void> {
  const category = await book.get('categories', id);
  if (!category) throw new Refusal('notFound', { field: 'categoryId' });
  if (type === 'expense' && category.kind !== 'expense') {
    throw new Refusal('categoryNotForExpenses', { field: 'categoryId' });
  }
}

async function checkPlace(book: Book, category: Category, language: Language): Promise<void> {
  const others = (await book.list('categories')).filter(({ id }) => id !== category.id);
  if (category.parentId !== null) {
    const parent = await book.require('categories', category.parentId);
    const hasChildren = others.some(({ parentId }) => parentId === category.id);
    if (parent.parentId !== null || parent.kind !== category.kind || hasChildren) {
      throw new Refusal('categoryParentInvalid', { field: 'parentId' });
    }
  }
  const nameOf = (one: Category) => foldText(categoryName(one, language));
  const siblings = others.filter(
    ({ parentId, kind }) => parentId === category.parentId && kind === category.kind,
  );
  if (siblings.map(nameOf).includes(nameOf(category))) {
    throw new Refusal('categoryNameTaken', { field: 'name' });
  }
}

const createCategory = defineEdit(
  'category.create',
  { id: idSchema, kind: categoryKindSchema, fields: categoryFieldsSchema },
  async ({ id, kind, fields }, book, { profile }) => {
    if ((await book.list('categories')).length >= MAX_CATEGORIES) {
      throw new Refusal('tooManyCategories', { limit: MAX_CATEGORIES });
    }
    await checkPlace(book, book.insert('categories', { id, kind, ...fields }), profile.locale);
  },
);

const updateCategory = defineEdit(
  'category.update',
  { id: idSchema, changes: fieldChangesSchema(categoryFieldsSchema) },
  async ({ id, changes }, book, { profile }) => {
    const stored = await book.require('categories', id);
    // An unnamed default was shown in one language or another, and any of them is its old name.
    const name = stored.name ?? changes.name?.from ?? '';
    const patch = mergeFields({ name, parentId: stored.parentId }, changes);
    await checkPlace(book, book.update('categories', stored, patch), profile.locale);
  },
);

const deleteCategory = defineEdit(
  'category.delete',
  /** Its subcategories go with it, and whatever used any of them moves to the replacement. */
  { id: idSchema, replacementId: idSchema.nullable() },
  async ({ id, replacementId }, book) => {
    const { kind } = await book.require('categories', id);
    if (replacementId !== null) await book.require('categories', replacementId);
    const family = await book.list('categories', { where: { kind } });
    const leaving = family.filter((category) => category.id === id || category.parentId === id);
    const staying = family.filter((category) => !leaving.includes(category));
    if (staying.length === 0) throw new Refusal('lastCategory', { field: 'replacementId' });
    if (replacementId !== null && !staying.some((category) => category.id === replacementId)) {
      throw new Refusal('categoryReplacementInvalid', { field: 'replacementId' });
    }

    for (const category of leaving) {
      for (const table of ['bills', 'transactions'] as const) {
        for (const row of await book.list(table, { where: { categoryId: category.id } })) {
          if (replacementId === null)
            throw new Refusal('categoryInUse', { field: 'replacementId' });
          book.update(table, row, { categoryId: replacementId });
        }
      }
      await reassignBankCategory(book, category.id, replacementId);
      book.remove('categories', category);
    }
  },
);

export const categoryEdits = [createCategory, updateCategory, deleteCategory] as const;
