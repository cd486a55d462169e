import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { PressableScale } from '../common/PressableScale';

const SHORTCUT_ICONS = { receipt: ScanLine, bill: FileText, tax_document: Landmark };
const MIN_SHORTCUT_WIDTH = 68;
/** Keeps "Tax document" on one line where a third of the card would not. */
const WIDE_SHORTCUT_WIDTH = 102;

export function UploadCard(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isReadOnly = useAppSelector(selectIsReadOnly);

  function openDocuments(): void {
    navigation.navigate('Documents');
  }

  if (isReadOnly) {
    return (
      <ListGroup>
        <ListRow
          title={t('upload.allDocuments')}
          leading={<IconTile icon={FolderOpen} />}
          hasChevron
          onPress={openDocuments}
        />
      </ListGroup>
    );
  }
  return (
    <GradientCard>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" color="onPrimary" style={styles.title}>
            {t('upload.title')}
          </AppText>
          <PressableScale onPress={openDocuments} style={styles.link}>
            <AppText variant="captionStrong" color="onPrimary">
              {t('upload.allDocuments')}
            </AppText>
            <Icon icon={ChevronRight} size={16} color="onPrimary" />
          </PressableScale>
        </View>
        <AppText variant="caption" color="onPrimary">
          {t('upload.text')}
        </AppText>
      </View>
      <View style={styles.shortcuts}>
        <UploadShortcut kind="receipt" />
        <UploadShortcut kind="bill" />
        <UploadShortcut kind="tax_document" />
      </View>
    </GradientCard>
  );
}

function UploadShortcut({ kind }: { kind: keyof typeof SHORTCUT_ICONS }): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isWide = useIsNarrowLayout() && kind === 'tax_document';
  const minWidth = isWide ? WIDE_SHORTCUT_WIDTH : MIN_SHORTCUT_WIDTH;
  const opensCamera = kind === 'receipt';
  const color = opensCamera ? 'brand' : 'onPrimary';

  return (
    <PressableScale
      aria-label={t(`upload.labels.${kind}`)}
      onPress={() => navigation.navigate('Upload', { kind, source: opensCamera ? 'camera' : undefined })}
      style={[styles.shortcut, opensCamera && styles.mainShortcut, { flexBasis: minWidth * fontScale }]}
    >
      <Icon icon={SHORTCUT_ICONS[kind]} size={22} color={color} />
      <AppText variant="captionStrong" color={color} align="center">
        {t(`upload.${kind}`)}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, layout, radius, spacing }) => ({
  // The margin cancels the height that the link's touch target adds.
  titleRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -10,
  },
  title: { paddingVertical: 10, paddingRight: spacing.sm },
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: layout.touchTarget },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
    backgroundColor: colors.gradientTile,
  },
  mainShortcut: { backgroundColor: colors.onPrimary },
}));
