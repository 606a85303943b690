import type { Activity } from '../schedule/activity';

/** An empty list lets everything through. */
export type CalendarFilter = Record<'typeIds' | 'companyIds', readonly string[]>;

export const NO_FILTER: CalendarFilter = { typeIds: [], companyIds: [] };

export const isFiltering = ({ typeIds, companyIds }: CalendarFilter): boolean =>
  typeIds.length + companyIds.length > 0;

export function toggleFilter(
  filter: CalendarFilter,
  key: keyof CalendarFilter,
  id: string,
): CalendarFilter {
  const others = filter[key].filter((chosen) => chosen !== id);
  return { ...filter, [key]: filter[key].includes(id) ? others : [...others, id] };
}

const allows = (chosen: readonly string[], id = '') => chosen.length === 0 || chosen.includes(id);

/** Any of the chosen types, for any of the chosen companies. */
export const passesFilter = ({ typeId, assignment }: Activity, filter: CalendarFilter): boolean =>
  allows(filter.typeIds, typeId) && allows(filter.companyIds, assignment?.companyId);
