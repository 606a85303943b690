import type { Book } from '../sync/book';

export function addDefaultCategories(book: Book): void {
  void book;
}
