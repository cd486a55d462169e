import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanies } from '../../hooks/admin/companySubscriptions';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { CompaniesPage } from './CompaniesPage';
import { InviteAccountantSheet } from './InviteAccountantSheet';
import { StaffPage } from './StaffPage';

/** The screen with the firm's companies and staff. */
export function AdminPages({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isKeyboardVisible = useKeyboardVisible();
  const { openSheet, sheetProps } = useSheet();
  // Held here, so that a visit to the staff page does not fetch every company again.
  const companies = useCompanies();
  const [page, setPage] = useState<'companies' | 'staff'>('companies');

  function openCompanyForm(): void {
    navigation.navigate('AdminCompanyForm', {});
  }

  function renderFooter(): ReactNode {
    // Above the keyboard, the footer would cover a small phone's search results.
    if (isKeyboardVisible || !companies.value?.length) {
      return null;
    }
    return page === 'companies' ? (
      <Button label={t('companies.create')} icon={Plus} onPress={openCompanyForm} />
    ) : (
      <Button label={t('staff.invite')} icon={UserPlus} onPress={openSheet} />
    );
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <SegmentedControl
        options={[
          { value: 'companies', label: t('companies.title'), count: companies.value?.length },
          { value: 'staff', label: t('staff.title') },
        ]}
        value={page}
        onChange={setPage}
        style={styles.segments}
      />
      {page === 'companies' ? (
        <CompaniesPage companies={companies} onCreate={openCompanyForm} />
      ) : (
        <>
          <StaffPage />
          <InviteAccountantSheet {...sheetProps} companies={companies.value ?? []} />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  segments: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
}));
