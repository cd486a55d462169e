import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectCurrentSummary } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

/** Fits the longest label word at the default text size. With larger text, the tiles wrap. */
const MIN_TILE_WIDTH = 88;

export function CountTiles(): ReactElement {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary = useAppSelector(selectCurrentSummary);

  return (
    <View style={styles.tiles}>
      <CountTile
        icon={ListChecks}
        tone="primary"
        label={t('counts.todos')}
        count={summary?.openTodoCount ?? 0}
        onPress={() => navigation.popTo('Main', { screen: 'Todos', params: {} })}
      />
      <CountTile
        icon={Flag}
        tone="warning"
        label={t('counts.transactions')}
        count={summary?.flaggedCount ?? 0}
        onPress={() => navigation.popTo('Main', { screen: 'Transactions', params: { page: 'flagged' } })}
      />
      <CountTile
        icon={MessageCircle}
        tone="accent"
        label={t('counts.messages')}
        count={summary?.unreadMessageCount ?? 0}
        onPress={() => navigation.popTo('Main', { screen: 'Messages' })}
      />
    </View>
  );
}

interface CountTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  count: number;
  onPress: () => void;
}

function CountTile({ icon, tone, label, count, onPress }: CountTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={t('labelWithValue', { label: label.replace('\n', ' '), value: count })}
      style={[styles.tile, isNarrow && styles.narrowTile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.iconAndCount}>
        <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} size="small" />
        <AppText variant={count < 100 ? 'title' : 'section'} isTabular>
          {count}
        </AppText>
      </View>
      <AppText variant={isNarrow ? 'tabLabel' : 'caption'} color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  narrowTile: { paddingHorizontal: spacing.sm },
  iconAndCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
