import type { CompanySummary } from '@footing/domain/companies/types';
import { sortByText } from '../../utils/sortByText';

/** Sorts by company name, and keeps the identity of unchanged summaries so that their rows do not render. */
export function mergeSummaries(
  storedSummaries: CompanySummary[],
  incomingSummaries: CompanySummary[],
): CompanySummary[] {
  const storedSummariesById = new Map(storedSummaries.map(summary => [summary.id, summary]));
  return sortByText(incomingSummaries, summary => summary.companyName).map(summary => {
    const storedSummary = storedSummariesById.get(summary.id);
    return storedSummary?.updatedAt === summary.updatedAt ? storedSummary : summary;
  });
}

/** Returns null when the user has no company, or is a client who has yet to choose among several. */
export function chooseCompanyId(
  summaries: CompanySummary[],
  selectedCompanyId: string | null,
): string | null {
  if (summaries.some(summary => summary.companyId === selectedCompanyId)) {
    return selectedCompanyId;
  }
  const defaultSummary = summaries.find(summary => summary.companyStatus === 'active') ?? summaries[0];
  // The Home of staff lists all of their companies, so they skip the picker.
  return defaultSummary && (summaries.length === 1 || defaultSummary.role === 'accountant')
    ? defaultSummary.companyId
    : null;
}
