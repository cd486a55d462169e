import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanies } from '../../hooks/admin/companySubscriptions';
import { createStyles } from '../../theme/createStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { CompaniesPage } from './CompaniesPage';
import { StaffPage } from './StaffPage';

export function AdminPages(): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  // Held here, so that a visit to the staff page does not fetch every company again.
  const companies = useCompanies();
  const [page, setPage] = useState<'companies' | 'staff'>('companies');

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'companies', label: t('companies.title'), count: companies.value?.length },
          { value: 'staff', label: t('staff.title') },
        ]}
        value={page}
        onChange={setPage}
        style={styles.segments}
      />
      {page === 'companies' ? <CompaniesPage companies={companies} /> : <StaffPage />}
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  segments: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
