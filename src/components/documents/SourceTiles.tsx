import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PermissionStatuses } from '../../hooks/documents/useFilePermissions';
import { isSourceBlocked, type FileSource } from '../../hooks/documents/useFilePicker';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { FILE_SOURCES } from './fileSources';
import { BLOCKED_SOURCE_ICONS, PermissionNotice } from './PermissionNotice';

interface SourceTilesProps {
  statuses: PermissionStatuses;
  onSelect: (source: FileSource) => void;
}

/** The three file sources, followed by the reason for each one that is disabled. */
export function SourceTiles({ statuses, onSelect }: SourceTilesProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();

  return (
    <>
      <View style={styles.tiles}>
        {FILE_SOURCES.map(({ source, icon }) => {
          const isBlocked = source !== 'files' && isSourceBlocked(source, statuses);
          const color = isBlocked ? 'textSecondary' : 'primary';
          return (
            <PressableScale
              key={source}
              aria-label={t(`source.${source}`)}
              disabled={isBlocked}
              onPress={() => onSelect(source)}
              style={[styles.tile, isBlocked && styles.blockedTile]}
            >
              <Icon icon={isBlocked ? BLOCKED_SOURCE_ICONS[source] : icon} size={22} color={color} />
              <AppText variant="captionStrong" color={color} align="center">
                {t(`source.${source}`)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
      <PermissionNotice name="camera" statuses={statuses} />
      <PermissionNotice name="photos" statuses={statuses} />
    </>
  );
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: layout.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  blockedTile: { backgroundColor: colors.surfaceMuted },
}));
