import FilePlus from 'lucide-react-native/icons/file-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UploadFiles } from '../../hooks/documents/useUploadFiles';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { DraftFile } from '../../sync/uploads/uploadDraft';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';

interface ScanButtonsProps {
  scan: DraftFile;
  uploadFiles: UploadFiles;
  canAddFile: boolean;
}

/** Scans a further page of `scan`, or a new file. */
export function ScanButtons({
  scan,
  uploadFiles: { isPreparing, addPage, addFiles },
  canAddFile,
}: ScanButtonsProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const size = useIsNarrowLayout() ? 'small' : 'regular';

  return (
    <View style={styles.buttons}>
      <Button
        variant="plain"
        size={size}
        icon={FilePlus}
        label={t('upload.addPage')}
        isDisabled={isPreparing}
        onPress={() => addPage(scan)}
        style={styles.button}
      />
      <View style={styles.separator} />
      <Button
        variant="plain"
        size={size}
        icon={ScanLine}
        label={t('upload.scanAnother')}
        isDisabled={isPreparing || !canAddFile}
        onPress={() => addFiles('camera')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, layout }) => ({
  buttons: { flexDirection: 'row' },
  button: { flex: 1, minHeight: layout.touchTarget },
  separator: { width: 1, backgroundColor: colors.border },
}));
