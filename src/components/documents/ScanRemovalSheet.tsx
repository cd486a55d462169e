import FileCheck from 'lucide-react-native/icons/file-check';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftFile } from '../../sync/uploads/uploadDraft';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';

interface ScanRemovalSheetProps {
  /** Null hides the sheet. */
  scan: DraftFile | null;
  onRemoveLastPage: (scan: DraftFile) => void;
  onRemoveScan: (scan: DraftFile) => void;
  onClose: () => void;
}

/** Asks before a scan is removed, because the form holds its only copy. */
export function ScanRemovalSheet({
  scan,
  onRemoveLastPage,
  onRemoveScan,
  onClose,
}: ScanRemovalSheetProps): ReactElement {
  const { t } = useTranslation('documents');

  function getActions(file: DraftFile): SheetAction[] {
    const pageAction = {
      label: t('upload.removeLastPage'),
      icon: FileMinus,
      onPress: () => onRemoveLastPage(file),
    };
    const scanAction = {
      label: t('upload.removeScan'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onRemoveScan(file),
    };
    const keepAction = { label: t('upload.keepScan'), icon: FileCheck, onPress: onClose };
    return file.pages.length > 1 ? [pageAction, scanAction, keepAction] : [scanAction, keepAction];
  }

  return (
    <ActionSheet
      isVisible={scan !== null}
      title={t('upload.removeScanTitle')}
      text={t('upload.removeScanText')}
      actions={scan ? getActions(scan) : []}
      onClose={onClose}
    />
  );
}
