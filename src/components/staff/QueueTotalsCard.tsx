import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { QUEUE_FILTERS, sumQueueCounts, type QueueFilter } from '@footing/domain/staff/workQueue';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { PressableScale } from '../common/PressableScale';

const FILTER_NAMES = Object.keys(QUEUE_FILTERS) as QueueFilter[];
/** Fits a count beside the longest label at the default text size. */
const NARROW_TILE_WIDTH = 110;

interface QueueTotalsCardProps {
  summaries: CompanySummary[];
  today: CalendarDate;
  filter: QueueFilter | null;
  onFilterChange: (filter: QueueFilter | null) => void;
}

/** What is ready across all companies. A tile filters the queue, and a second tap clears the filter. */
export const QueueTotalsCard = memo(function QueueTotalsCardView({
  summaries,
  today,
  filter,
  onFilterChange,
}: QueueTotalsCardProps): ReactElement {
  const { t } = useTranslation(['staff', 'common']);
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const narrowStyle = isNarrow && [
    styles.narrowTile,
    { flexBasis: NARROW_TILE_WIDTH * PixelRatio.getFontScale() },
  ];
  const tiles = FILTER_NAMES.map(name => ({
    name,
    count: sumQueueCounts(summaries, QUEUE_FILTERS[name], today),
  }));

  function renderTile({ name, count }: (typeof tiles)[number]): ReactElement {
    const isSelected = name === filter;
    const color = isSelected ? 'brand' : 'onPrimary';
    const label = t(`queue.filters.${name}`);
    const value = t('queue.number', { value: count });
    return (
      <PressableScale
        key={name}
        aria-label={t('common:labelWithValue', { label, value })}
        aria-selected={isSelected}
        onPress={() => onFilterChange(isSelected ? null : name)}
        style={[styles.tile, narrowStyle, isSelected && styles.selectedTile]}
      >
        <AppText variant={isNarrow ? 'section' : 'title'} color={color} isTabular>
          {value}
        </AppText>
        <AppText variant="chip" color={color}>
          {label}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <GradientCard>
      <AppText role="heading" variant="section" color="onPrimary">
        {t('queue.readyTotal', { count: tiles.reduce((total, { count }) => total + count, 0) })}
      </AppText>
      <View style={styles.tiles}>{tiles.map(renderTile)}</View>
    </GradientCard>
  );
});

const useStyles = createStyles(({ colors, layout, radius }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    minHeight: layout.touchTarget,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.gradientTile,
  },
  narrowTile: {
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    paddingHorizontal: 10,
  },
  selectedTile: { backgroundColor: colors.onPrimary },
}));
