import { addDefaultCategories } from '../money/defaultCategories';
import { Refusal } from '../refusals/refusal';
import { addDefaultTypes } from '../schedule/defaultTypes';
import type { Book } from '../sync/book';
import type { Day } from '../time/days';
import { dayAt } from '../time/zones';
import { ageOn, MIN_AGE } from './age';
import { PROFILE_ID, type ProfileFields } from './profile';

type NewProfile = ProfileFields & { birthDate: Day };

export function checkOldEnough(
  { birthDate, timeZone }: Pick<NewProfile, 'birthDate' | 'timeZone'>,
  now: number,
): void {
  const today = dayAt(now, timeZone);
  if (birthDate > today) throw new Refusal('birthDateInFuture', { field: 'birthDate' });
  if (ageOn(today, birthDate) < MIN_AGE) throw new Refusal('tooYoung', { field: 'birthDate' });
}

/** Writes the rows that every account starts with. */
export function openAccount(book: Book, profile: NewProfile): void {
  book.insert('profiles', { ...profile, id: PROFILE_ID, premiumUntil: null });
  addDefaultTypes(book);
  addDefaultCategories(book);
}
