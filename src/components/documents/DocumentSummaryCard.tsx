import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import type { LoadedFile } from '../../hooks/documents/useDocumentFile';
import { useUploadState } from '../../hooks/documents/useUploadState';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { RecordSyncStatus } from '../sync/RecordSyncStatus';
import { DocumentStatusChip } from './DocumentStatusChip';
import { FileContent } from './FileContent';
import { UploadProgress } from './UploadProgress';

interface DocumentSummaryCardProps {
  document: Document;
  file: LoadedFile;
}

/** The preview, the name, the status, and who sent the document when. */
export function DocumentSummaryCard({ document, file }: DocumentSummaryCardProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { retryItem } = useOutboxActions();
  const getErrorMessage = useErrorMessage();
  const name = useMemberName(document.uploaderId);
  const { status, item, sentBytes } = useUploadState(document);
  const { id, fileName, uploadedAt, createdAt } = document;

  function renderFrame(content: ReactElement): ReactElement {
    // The button covers the content, so that a drag scrolls the screen and not the PDF.
    return (
      <>
        {content}
        <Pressable
          role="button"
          aria-label={t('viewer.open')}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
          style={({ pressed }) => [StyleSheet.absoluteFill, styles.openButton, pressed && styles.pressed]}
        >
          <IconTile icon={Maximize} size="small" isRound />
        </Pressable>
      </>
    );
  }

  return (
    <Card>
      <View style={styles.preview}>
        <FileContent document={document} file={file} renderFrame={renderFrame} />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="section" selectable>
          {fileName}
        </AppText>
        <View style={styles.byline}>
          <AppText variant="caption" color="textSecondary" style={styles.sender}>
            {t(isStored(document) ? 'detail.sentBy' : 'detail.addedBy', {
              name,
              time: formatDateTime(uploadedAt ?? createdAt),
            })}
          </AppText>
          <DocumentStatusChip status={status} />
        </View>
      </View>
      {sentBytes !== undefined && <UploadProgress document={document} sentBytes={sentBytes} />}
      {item?.error && (
        <Notice
          tone="danger"
          text={getErrorMessage(item.error)}
          action={{ label: t('common:retry'), onPress: () => retryItem(item.id) }}
        />
      )}
      <RecordSyncStatus collection="documents" id={id} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  preview: {
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  openButton: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.sm },
  pressed: { backgroundColor: colors.scrim, opacity: 0.3 },
  titles: { gap: 2 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sender: { flex: 1 },
}));
