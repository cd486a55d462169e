import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_SIZE_MEGABYTES } from '@footing/domain/documents/fileLimits';
import { isSourceBlocked, type FilePicker, type FileSource } from '../../hooks/documents/useFilePicker';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import type { SheetProps } from '../common/types';
import { FILE_SOURCES } from './fileSources';
import { PermissionNotice } from './PermissionNotice';

interface FileSourceSheetProps extends SheetProps {
  title: string;
  picker: FilePicker;
  onSelect: (source: FileSource) => void;
  /** Listed after the three sources. */
  extraActions?: SheetAction[];
  /** Adds a last action, which leads to the Upload form. */
  onOpenForm?: () => void;
}

export function FileSourceSheet({
  picker,
  onSelect,
  extraActions = [],
  onOpenForm,
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const statuses = picker.permissionStatuses;
  const sourceActions = FILE_SOURCES.map(({ source, icon, tone }) => ({
    label: t(`source.${source}`),
    icon,
    tone,
    isDisabled: isSourceBlocked(source, statuses),
    onPress: () => onSelect(source),
  }));
  const actions: SheetAction[] = [...sourceActions, ...extraActions];
  if (onOpenForm) {
    actions.push({
      label: t('attach.withDetails'),
      description: t('attach.withDetailsHelp'),
      icon: FilePen,
      tone: 'neutral',
      onPress: onOpenForm,
    });
  }

  return (
    <ActionSheet
      {...sheetProps}
      text={t('allowedFiles', { limit: MAX_FILE_SIZE_MEGABYTES })}
      actions={actions}
    >
      <PermissionNotice name="camera" statuses={statuses} />
      <PermissionNotice name="photos" statuses={statuses} />
    </ActionSheet>
  );
}
