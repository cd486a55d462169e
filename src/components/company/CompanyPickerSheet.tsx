import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyOptions } from '../../hooks/company/useCompanyOptions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useUserSession } from '../../hooks/useUserSession';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { OptionSheet } from '../common/OptionSheet';
import type { SheetProps } from '../common/types';

interface CompanyPickerSheetProps extends SheetProps {
  /** Leaves out inactive companies. */
  isActiveOnly?: boolean;
  /** Called once the chosen company is active and the sheet is dismissed. */
  onSelected?: () => void;
}

export function CompanyPickerSheet({
  isActiveOnly,
  onSelected,
  ...sheetProps
}: CompanyPickerSheetProps): ReactElement {
  const { t } = useTranslation('navigation');
  const session = useUserSession();
  const options = useCompanyOptions(isActiveOnly);
  const activeCompanyId = useAppSelector(selectActiveCompanyId);

  return (
    <OptionSheet
      {...sheetProps}
      title={t('companyPicker.title')}
      searchPlaceholder={t('companyPicker.search')}
      options={options}
      value={activeCompanyId}
      hasAvatars
      isImmediate={!onSelected}
      onSelect={companyId => session.selectCompany(companyId).then(onSelected)}
    />
  );
}
