import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserSession } from '../../hooks/useUserSession';
import { getLocalFilePath } from '../../sync/uploads/localPaths';
import type { StagedFile } from '../../sync/uploads/stageFiles';
import { joinDetails } from '../../utils/joinDetails';
import { IconButton } from '../common/IconButton';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { FileThumbnail } from './FileThumbnail';

interface StagedFileRowProps extends Pick<
  ListRowProps,
  'trailing' | 'role' | 'isChecked' | 'onPress' | 'children'
> {
  file: StagedFile;
  /** The image to show for a PDF of scans. */
  coverFile?: StagedFile;
  /** Follows the size. */
  detail?: string;
  onRemove: () => void;
}

/** A picked file that is not sent yet. */
export function StagedFileRow({
  file,
  coverFile = file,
  detail,
  onRemove,
  ...rowProps
}: StagedFileRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const { localFiles } = useDependencies();
  const { userId } = useUserSession();
  const { formatFileSize } = useFormatters();
  const uri = isImageMimeType(coverFile.mimeType)
    ? localFiles.getUri(getLocalFilePath(userId, coverFile))
    : null;

  return (
    <ListRow
      {...rowProps}
      title={file.fileName}
      subtitle={joinDetails([formatFileSize(file.sizeBytes), detail])}
      subtitleLines={2}
      leading={<FileThumbnail file={file} uri={uri} />}
      trailingControl={
        <IconButton
          icon={X}
          accessibilityLabel={t('removeFile', { fileName: file.fileName })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the card's padding.
  removeButton: { marginRight: -10 },
});
