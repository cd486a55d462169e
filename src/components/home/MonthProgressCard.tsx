import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectMonthProgress } from '../../store/selectors/homeSelectors';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

export function MonthProgressCard(): ReactElement | null {
  const { t } = useTranslation('home');
  const { formatMonthName } = useFormatters();
  const month = useToday().slice(0, 'YYYY-MM'.length);
  const { totalCount, completedCount } = useAppSelector(state => selectMonthProgress(state, month));

  if (totalCount === 0) {
    return null;
  }
  const title = t('monthTodos', { month: formatMonthName(month) });

  return (
    <Card>
      <View style={styles.titleRow}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('monthProgress', { completedCount, totalCount })}
        </AppText>
      </View>
      <ProgressBar tone="success" progress={completedCount / totalCount} accessibilityLabel={title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
