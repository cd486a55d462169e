import { useCallback } from 'react';
import type { Classification, ClassificationCollection } from '@footing/domain/admin/types';
import type { Company, Membership } from '@footing/domain/companies/types';
import { sortByText } from '../../utils/sortByText';
import { useAdminSubscription, type AdminSubscription } from './useAdminSubscription';

/** Every company of the firm, sorted by name. */
export function useCompanies(): AdminSubscription<Company[]> {
  return useAdminSubscription<Company[]>(
    useCallback(
      (service, { onNext, onError }) =>
        service.subscribeToCompanies({
          onNext: companies => onNext(sortByText(companies, company => company.name)),
          onError,
        }),
      [],
    ),
  );
}

export function useCompany(companyId: string): AdminSubscription<Company | null> {
  return useAdminSubscription<Company | null>(
    useCallback((service, observer) => service.subscribeToCompany(companyId, observer), [companyId]),
  );
}

export function useMembers(companyId: string): AdminSubscription<Membership[]> {
  return useAdminSubscription<Membership[]>(
    useCallback((service, observer) => service.subscribeToMembers(companyId, observer), [companyId]),
  );
}

export function useClassifications(
  companyId: string,
  collection: ClassificationCollection,
): AdminSubscription<Classification[]> {
  return useAdminSubscription<Classification[]>(
    useCallback(
      (service, observer) => service.subscribeToClassifications(companyId, collection, observer),
      [companyId, collection],
    ),
  );
}
