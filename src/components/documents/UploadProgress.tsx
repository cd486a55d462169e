import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '@footing/domain/documents/types';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { UploadProgressBar } from '../common/UploadProgressBar';

interface UploadProgressProps {
  document: Document;
  sentBytes: number;
}

export function UploadProgress({
  document: { fileName, sizeBytes },
  sentBytes,
}: UploadProgressProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { formatFileSize, formatPercent } = useFormatters();
  const progress = Math.min(sentBytes / sizeBytes, 1);

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary" isTabular style={styles.sizes}>
          {t('uploadingSize', { sent: formatFileSize(sentBytes), total: formatFileSize(sizeBytes) })}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {formatPercent(progress)}
        </AppText>
      </View>
      <UploadProgressBar progress={progress} accessibilityLabel={t('uploadingFile', { fileName })} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', gap: spacing.sm },
  sizes: { flex: 1 },
}));
