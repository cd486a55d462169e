import Building2 from 'lucide-react-native/icons/building-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Company } from '@footing/domain/companies/types';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { EmptyState } from '../common/EmptyState';
import { FadeIn } from '../common/FadeIn';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SearchablePage } from '../common/SearchablePage';
import { SearchablePageSkeleton } from '../common/SearchablePageSkeleton';
import { AdminPlaceholder } from './AdminPlaceholder';
import { CompanyRow } from './CompanyRow';

interface CompaniesPageProps {
  companies: AdminSubscription<Company[]>;
  onCreate: () => void;
}

export function CompaniesPage({ companies, onCreate }: CompaniesPageProps): ReactElement {
  const { t } = useTranslation('admin');
  const options = useMemo(
    () => companies.value?.map(company => ({ value: company.id, label: company.name, company })),
    [companies.value],
  );

  if (options?.length) {
    return (
      <FadeIn style={styles.page}>
        <SearchablePage
          options={options}
          searchPlaceholder={t('companies.search')}
          renderOption={({ company }) => <CompanyRow company={company} />}
        />
      </FadeIn>
    );
  }
  return (
    <ScreenScrollView>
      {options ? (
        <EmptyState
          icon={Building2}
          title={t('companies.emptyTitle')}
          text={t('companies.emptyText')}
          action={{ label: t('companies.emptyAction'), onPress: onCreate }}
        />
      ) : (
        <AdminPlaceholder subscription={companies} skeleton={<SearchablePageSkeleton />} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
