import type { Day } from '../time/days';

export const MIN_AGE = 16;
export const COMPANY_MIN_AGE = 18;

/** Whole years lived. Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(today: Day, birthDate: Day): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
