import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '@footing/domain/dates';
import type { Document } from '@footing/domain/documents/types';
import type { ErrorDetails } from '@footing/domain/errors';
import { useUploadState } from '../../hooks/documents/useUploadState';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { DocumentStatusChip } from './DocumentStatusChip';
import { DocumentThumbnail } from './DocumentThumbnail';
import type { FileThumbnailProps } from './FileThumbnail';
import { UploadProgress } from './UploadProgress';

interface DocumentRowProps {
  document: Document;
  /** Defaults to the file name. */
  title?: string;
  /** Defaults to the size and the upload date. */
  subtitle?: string;
  thumbnailSize?: FileThumbnailProps['size'];
}

interface FailedUploadRowProps {
  title: string;
  itemId: string;
  error: ErrorDetails;
  onPress: () => void;
}

/** A document with its status or its upload's progress. A press opens it. */
export const DocumentRow = memo(function DocumentRowView({
  document,
  title = document.fileName,
  subtitle,
  thumbnailSize,
}: DocumentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate, formatFileSize } = useFormatters();
  const { status, item, sentBytes } = useUploadState(document);
  const openDocument = (): void => navigation.push('DocumentDetail', { documentId: document.id });

  if (item?.error) {
    return <FailedUploadRow title={title} itemId={item.id} error={item.error} onPress={openDocument} />;
  }
  const thumbnail = <DocumentThumbnail document={document} size={thumbnailSize} />;
  if (sentBytes !== undefined) {
    return (
      <ListRow title={title} leading={thumbnail} onPress={openDocument}>
        <UploadProgress document={document} sentBytes={sentBytes} />
      </ListRow>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={
        subtitle ??
        `${formatFileSize(document.sizeBytes)} · ${formatDate(toCalendarDate(document.createdAt))}`
      }
      leading={thumbnail}
      trailing={<DocumentStatusChip status={status} />}
      onPress={openDocument}
    >
      {item ? null : <RecordSyncStatus collection="documents" id={document.id} isCompact />}
    </ListRow>
  );
});

function FailedUploadRow({ title, itemId, error, onPress }: FailedUploadRowProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const getErrorMessage = useErrorMessage();
  const { retryItem } = useOutboxActions();

  return (
    <ListRow
      title={title}
      subtitle={error.code === 'local-file-missing' ? t('status.failed') : t('failedOnPhone')}
      subtitleColor="danger"
      leading={<IconTile icon={CircleAlert} tone="danger" />}
      trailingControl={
        <Button size="small" variant="soft" label={t('common:retry')} onPress={() => retryItem(itemId)} />
      }
      onPress={onPress}
    >
      <AppText variant="caption" color="textSecondary">
        {getErrorMessage(error)}
      </AppText>
    </ListRow>
  );
}
