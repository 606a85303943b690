import type { Book } from '../sync/book';

export function addDefaultTypes(book: Book): void {
  void book;
}
