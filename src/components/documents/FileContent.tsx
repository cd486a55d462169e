import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import type { LoadedFile } from '../../hooks/documents/useDocumentFile';
import { useDependencies } from '../../hooks/useDependencies';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../theme/useTheme';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { getFileIcon } from './FileThumbnail';

interface FileContentProps {
  document: Document;
  file: LoadedFile;
  /** Wraps the image or the PDF once it can be shown. */
  renderFrame: (content: ReactElement) => ReactElement;
}

/** Fills its parent with the document's image or PDF, or with the reason that it cannot be shown. */
export function FileContent({ document, file, renderFrame }: FileContentProps): ReactElement {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const { views } = useDependencies();
  const getErrorMessage = useErrorMessage();
  // A password-protected PDF, or a HEIC image on an old Android, can still open in another app.
  const [hasRenderError, setHasRenderError] = useState(false);
  const { mimeType, fileName } = document;
  const isPdf = mimeType === 'application/pdf';

  if (file.uri !== null && !hasRenderError && (isPdf || isImageMimeType(mimeType))) {
    const viewProps = {
      uri: file.uri,
      accessibilityLabel: fileName,
      onError: () => setHasRenderError(true),
      style: styles.content,
    };
    return renderFrame(
      isPdf ? <views.PdfView {...viewProps} /> : <views.ImageView {...viewProps} contentFit="contain" />,
    );
  }

  function renderMessage(): ReactElement {
    if (file.uri !== null) {
      return (
        <EmptyState
          {...getFileIcon(document)}
          title={t('viewer.noPreviewTitle')}
          action={{ label: t('viewer.openElsewhere'), onPress: file.shareFile }}
          isCompact
        />
      );
    }
    if (file.error === null) {
      return <ActivityIndicator aria-label={t('viewer.loading')} size="large" color={colors.textSecondary} />;
    }
    if (isStored(document) && file.error.code === 'offline') {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('viewer.offlineTitle')}
          text={t('viewer.offlineText')}
          isCompact
        />
      );
    }
    return isStored(document) ? (
      <ErrorState
        title={t('viewer.loadFailedTitle')}
        text={getErrorMessage(file.error)}
        onRetry={file.retryLoading}
        isCompact
      />
    ) : (
      <EmptyState
        icon={CloudUpload}
        title={t('viewer.notArrivedTitle')}
        text={t('viewer.notArrivedText')}
        isCompact
      />
    );
  }

  return <View style={styles.message}>{renderMessage()}</View>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  message: { flexGrow: 1, justifyContent: 'center' },
});
