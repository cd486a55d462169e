import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyPickerSheet } from '../../components/company/CompanyPickerSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectIsReadOnly,
  selectIsStaff,
  selectHasSeveralCompanies,
} from '../../store/selectors/accountSelectors';
import type { TabParams } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { CREATE_MENU_ACTIONS, type CreateMenuAction } from './createMenuActions';
import { CreateMenuPopover } from './CreateMenuPopover';
import { RaisedCircle } from './RaisedCircle';
import { TabBarItem } from './TabBarItem';

interface CreateMenuProps {
  activeTab: keyof TabParams;
  /** The tab bar's padding below its items. */
  bottomPadding: number;
}

/** The tab bar's center button and its menu. */
export function CreateMenu({ activeTab, bottomPadding }: CreateMenuProps): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useAppNavigation();
  const isStaff = useAppSelector(selectIsStaff);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const hasSeveralCompanies = useAppSelector(selectHasSeveralCompanies);
  const [visibleModal, setVisibleModal] = useState<'menu' | 'companyPicker' | null>(null);
  const [chosenAction, setChosenAction] = useState<CreateMenuAction | null>(null);

  const needsCompany = isStaff && hasSeveralCompanies && (activeTab === 'Home' || activeTab === 'Messages');
  const label = t(isStaff ? 'staffMenuButton' : 'clientMenuButton');
  const actions = CREATE_MENU_ACTIONS.filter(action => isStaff || !action.isStaffOnly);

  function runAction(action: CreateMenuAction): void {
    if (needsCompany) {
      setChosenAction(action);
      setVisibleModal('companyPicker');
    } else {
      action.openScreen(navigation);
    }
  }

  // An inactive company accepts nothing new, which leaves only the documents to open.
  if (isReadOnly && !needsCompany) {
    return (
      <TabBarItem role="button" label={t('documentsButton')} onPress={() => navigation.navigate('Documents')}>
        <RaisedCircle icon={FolderOpen} />
      </TabBarItem>
    );
  }

  return (
    <>
      <TabBarItem
        role="button"
        label={label}
        aria-label={t('openMenu', { label })}
        onPress={() => setVisibleModal('menu')}
      >
        <RaisedCircle icon={Plus} />
      </TabBarItem>
      <CreateMenuPopover
        isVisible={visibleModal === 'menu'}
        actions={actions}
        bottomPadding={bottomPadding}
        onClose={() => setVisibleModal(null)}
        onSelect={runAction}
      />
      {chosenAction ? (
        <CompanyPickerSheet
          isVisible={visibleModal === 'companyPicker'}
          isActiveOnly={!chosenAction.isReadOnly}
          onClose={() => setVisibleModal(null)}
          onSelected={() => chosenAction.openScreen(navigation)}
        />
      ) : null}
    </>
  );
}
