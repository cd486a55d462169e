import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCanManageTransactions } from '../../store/selectors/transactionSelectors';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

/** The header button: a menu for staff, and Export alone for a client or an inactive company. */
export function TransactionsMenu({ onStartSelection }: { onStartSelection: () => void }): ReactElement {
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const canManage = useAppSelector(selectCanManageTransactions);
  const [isVisible, setIsVisible] = useState(false);

  function openExport(): void {
    navigation.navigate('LedgerExport');
  }

  if (!canManage) {
    return (
      <IconButton
        icon={Download}
        color="primary"
        accessibilityLabel={t('menu.export')}
        onPress={openExport}
      />
    );
  }

  const actions: SheetAction[] = [
    {
      label: t('menu.select'),
      description: t('menu.selectHint'),
      icon: ListChecks,
      onPress: onStartSelection,
    },
    {
      label: t('menu.add'),
      icon: Plus,
      tone: 'warning',
      onPress: () => navigation.navigate('TransactionForm', {}),
    },
    {
      label: t('menu.import'),
      icon: FileSpreadsheet,
      tone: 'success',
      onPress: () => navigation.navigate('LedgerImport'),
    },
    { label: t('menu.export'), icon: Download, tone: 'accent', onPress: openExport },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        iconSize={24}
        color="primary"
        accessibilityLabel={t('menu.open')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet isVisible={isVisible} actions={actions} onClose={() => setIsVisible(false)} />
    </>
  );
}
