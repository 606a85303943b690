import { SearchField } from '@Components/SearchField';
import { textMatcher } from '@planner/core/text/userText';
import { useMemo, useState } from 'react';

import { useTranslation } from './useTranslation';

const SEARCH_FROM = 7;

/** Narrows people by name. A small team gets no search field. */
export function useNameFilter<Person extends { name: string }>(people: readonly Person[] = []) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const matches = textMatcher(query);
    return people.filter(({ name }) => matches(name));
  }, [people, query]);
  const field = (people.length >= SEARCH_FROM || !!query) && (
    <SearchField label={t('companies.admin.search')} value={query} onChange={setQuery} />
  );
  return { found, field };
}
