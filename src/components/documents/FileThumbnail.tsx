import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import type { DocumentKind } from '@footing/domain/documents/types';
import { useDependencies } from '../../hooks/useDependencies';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface FileDescription {
  fileName: string;
  mimeType: string;
  kind?: DocumentKind;
  hasThumbnail?: boolean;
}

export interface FileThumbnailProps {
  file: FileDescription;
  /** Null shows the icon of the file's kind or type. */
  uri: string | null;
  size?: 'regular' | 'large';
}

export function getFileIcon({ mimeType, kind }: FileDescription): { icon: LucideIcon; tone: Tone } {
  if (kind === 'tax_document') {
    return { icon: Landmark, tone: 'accent' };
  }
  if (kind === 'receipt') {
    return { icon: ReceiptText, tone: 'success' };
  }
  if (isImageMimeType(mimeType)) {
    return { icon: ImageIcon, tone: 'primary' };
  }
  return mimeType === 'application/pdf'
    ? { icon: FileText, tone: 'primary' }
    : { icon: FileSpreadsheet, tone: 'warning' };
}

export function FileThumbnail({ file, uri, size = 'regular' }: FileThumbnailProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { colors } = useTheme();
  const { views } = useDependencies();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { icon, tone } = getFileIcon(file);

  if (uri !== null && uri !== failedUri) {
    return (
      <views.ImageView
        uri={uri}
        contentFit="cover"
        accessibilityLabel={t('thumbnailOf', { fileName: file.fileName })}
        onError={() => setFailedUri(uri)}
        style={[styles[size], styles.image]}
      />
    );
  }
  if (size === 'regular' && !file.hasThumbnail && !isImageMimeType(file.mimeType)) {
    return <IconTile icon={icon} tone={tone} />;
  }
  // The placeholder has the image's size, so that a row keeps its height when the thumbnail arrives.
  return (
    <View
      style={[styles[size], styles.placeholder, { backgroundColor: colors[TONE_COLORS[tone].background] }]}
    >
      <Icon icon={icon} size={size === 'large' ? 28 : 20} color={TONE_COLORS[tone].foreground} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  regular: { width: 40, height: 52, borderRadius: 8 },
  large: { width: 56, height: 72, borderRadius: radius.small },
  image: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
