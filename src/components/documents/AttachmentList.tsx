import FileX from 'lucide-react-native/icons/file-x';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { useUploadState } from '../../hooks/documents/useUploadState';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectOptimisticView, selectRecord } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { UploadProgressBar } from '../common/UploadProgressBar';
import { StatusLine } from '../sync/StatusLine';
import { DocumentThumbnail } from './DocumentThumbnail';

interface AttachmentListProps {
  documentIds: readonly string[];
  /** Set inside the user's own bubble, which has the primary color. */
  isOnPrimary?: boolean;
}

interface TileProps {
  style: StyleProp<ViewStyle>;
}

/** The files of a comment or a message. */
export function AttachmentList({
  documentIds,
  isOnPrimary = false,
}: AttachmentListProps): ReactElement | null {
  const styles = useStyles();
  if (documentIds.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      {documentIds.map(documentId => (
        <Attachment
          key={documentId}
          documentId={documentId}
          style={[styles.tile, isOnPrimary && styles.tileOnPrimary]}
        />
      ))}
    </View>
  );
}

function Attachment({ documentId, style }: TileProps & { documentId: string }): ReactElement {
  const { t } = useTranslation('documents');
  const document = useAppSelector(state => selectRecord(state, 'documents', documentId));
  const isDeleted = useAppSelector(state => selectOptimisticView(state).isDeleted('documents', documentId));

  return document ? (
    <AttachmentTile document={document} style={style} />
  ) : (
    <View style={style}>
      <StatusLine
        icon={isDeleted ? FileX : Paperclip}
        text={isDeleted ? t('attachment.deleted') : t('attachment.notLoaded')}
      />
    </View>
  );
}

function AttachmentTile({ document, style }: TileProps & { document: Document }): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatFileSize } = useFormatters();
  const { status, sentBytes } = useUploadState(document);
  const { id, fileName, sizeBytes } = document;
  const size = formatFileSize(sizeBytes);

  return (
    <PressableScale onPress={() => navigation.push('DocumentDetail', { documentId: id })} style={style}>
      <DocumentThumbnail document={document} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color={status === 'failed' ? 'danger' : 'textSecondary'}>
          {isStored({ status }) ? size : `${size} · ${t(`status.${status}`)}`}
        </AppText>
        {sentBytes !== undefined && (
          <UploadProgressBar
            progress={sentBytes / sizeBytes}
            accessibilityLabel={t('uploadingFile', { fileName })}
            style={styles.progressBar}
          />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  list: { minWidth: 190, gap: 6, marginVertical: spacing.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  tileOnPrimary: { backgroundColor: colors.surface },
  text: { flexGrow: 1, flexShrink: 1 },
  progressBar: { marginTop: spacing.xs },
}));
