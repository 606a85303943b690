import { z } from 'zod';

import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';

export const categoryKindSchema = z.enum(['expense', 'income']);
export type CategoryKind = z.infer<typeof categoryKindSchema>;

export const categorySchema = z.object({
  id: idSchema,
  /** Null on a default category until it is renamed: its name follows the language. */
  name: z.string().nullable(),
  /** There are two levels. A subcategory has its parent's kind. */
  parentId: idSchema.nullable(),
  kind: categoryKindSchema,
});

export type Category = z.infer<typeof categorySchema>;
export type CategoryIndex = ReadonlyMap<string, Category>;

export const indexCategories = (categories: readonly Category[]): CategoryIndex =>
  new Map(categories.map((category) => [category.id, category]));

export const chosenCategorySchema = z.string().min(1, 'categoryRequired').pipe(idSchema);

export const categoryFieldsSchema = z.object({
  name: userText(30, 'categoryNameTooLong').min(1, 'categoryNameRequired'),
  parentId: idSchema.nullable(),
});

export type CategoryFields = z.infer<typeof categoryFieldsSchema>;
