import type { Language } from '../account/language';
import type { Book } from '../sync/book';
import type { CategoryKind } from './category';

type DefaultCategory = Record<Language, string> & { kind?: CategoryKind; parentId?: string };

const DEFAULTS = {
  food: { en: 'Food', es: 'Comida' },
  groceries: { en: 'Groceries', es: 'Supermercado', parentId: 'food' },
  dining: { en: 'Dining', es: 'Restaurantes', parentId: 'food' },
  transport: { en: 'Transport', es: 'Transporte' },
  home: { en: 'Home', es: 'Hogar' },
  utilities: { en: 'Utilities', es: 'Servicios' },
  health: { en: 'Health', es: 'Salud' },
  shopping: { en: 'Shopping', es: 'Compras' },
  entertainment: { en: 'Entertainment', es: 'Ocio' },
  travel: { en: 'Travel', es: 'Viajes' },
  education: { en: 'Education', es: 'Educación' },
  other: { en: 'Other', es: 'Otros' },
  salary: { en: 'Salary', es: 'Sueldo', kind: 'income' },
  otherIncome: { en: 'Other', es: 'Otros', kind: 'income' },
} satisfies Record<string, DefaultCategory>;

/** A default category's id is its key. The user may have deleted it. */
export type DefaultCategoryId = keyof typeof DEFAULTS;
export const DEFAULT_CATEGORY_IDS = Object.keys(DEFAULTS) as DefaultCategoryId[];

const defaultsById = new Map<string, DefaultCategory>(Object.entries(DEFAULTS));

export const defaultCategoryName = (id: string, language: Language): string | undefined =>
  defaultsById.get(id)?.[language];

export function addDefaultCategories(book: Book): void {
  for (const [id, { kind = 'expense', parentId = null }] of defaultsById) {
    book.insert('categories', { id, name: null, parentId, kind });
  }
}
