import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionSheet } from '../common/ActionSheet';
import type { StackHeaderProps } from '../common/StackHeader';
import { CompanyStackHeader } from './CompanyStackHeader';

interface DraftFormHeaderProps {
  title: string;
  hasDraft: () => boolean;
  clearDraft: () => void;
  /** Defaults to the active company's header. */
  renderHeader?: (props: StackHeaderProps) => ReactElement;
}

/** The header of a `useDraftForm` form. Cancel asks whether to keep what was typed; Android's Back keeps it. */
export function DraftFormHeader({
  title,
  hasDraft,
  clearDraft,
  renderHeader = props => <CompanyStackHeader {...props} />,
}: DraftFormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet, sheetProps } = useSheet();

  function discardDraft(): void {
    clearDraft();
    navigation.goBack();
  }

  return (
    <>
      {renderHeader({
        title,
        backVariant: 'cancel',
        onBack: () => (hasDraft() ? openSheet() : navigation.goBack()),
      })}
      <ActionSheet
        {...sheetProps}
        title={t('draftTitle')}
        actions={[
          { label: t('keepDraft'), icon: FilePen, onPress: () => navigation.goBack() },
          { label: t('discardDraft'), icon: Trash, isDestructive: true, onPress: discardDraft },
        ]}
      />
    </>
  );
}
