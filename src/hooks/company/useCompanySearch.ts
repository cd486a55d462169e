import { useMemo, useState } from 'react';
import type { CompanySummary } from '@footing/domain/companies/types';
import { normalizeSearchText } from '@footing/domain/searchText';

export interface CompanySearch {
  query: string;
  setQuery: (query: string) => void;
  hasQuery: boolean;
  matches: CompanySummary[];
}

export function useCompanySearch(summaries: CompanySummary[]): CompanySearch {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const matches = useMemo(
    () =>
      normalizedQuery
        ? summaries.filter(summary => normalizeSearchText(summary.companyName).includes(normalizedQuery))
        : summaries,
    [summaries, normalizedQuery],
  );
  return { query, setQuery, hasQuery: normalizedQuery !== '', matches };
}
