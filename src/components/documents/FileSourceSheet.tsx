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
}

export function FileSourceSheet({
  picker,
  onSelect,
  extraActions = [],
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

  return (
    <ActionSheet
      {...sheetProps}
      text={t('allowedFiles', { limit: MAX_FILE_SIZE_MEGABYTES })}
      actions={[...sourceActions, ...extraActions]}
    >
      <PermissionNotice name="camera" statuses={statuses} />
      <PermissionNotice name="photos" statuses={statuses} />
    </ActionSheet>
  );
}
