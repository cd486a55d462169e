import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodoStatus } from '@footing/domain/todos/types';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

const MAX_LABEL_FONT_SCALE = 1.15;

export function TodoProgressSteps({ status }: { status: TodoStatus }): ReactElement {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  // A to-do can skip `in_progress`, so that status shares the first step.
  const steps: TodoStatus[] = [
    status === 'in_progress' ? status : 'requested',
    'submitted',
    'in_review',
    'completed',
  ];
  const currentIndex = steps.indexOf(status);
  const isCompleted = status === 'completed';
  const currentColor = isCompleted ? 'success' : 'primary';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('detail.progress')}
      aria-valuetext={t(`status.${status}`)}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} aria-hidden style={styles.step}>
          <View
            style={[
              styles.bar,
              index <= currentIndex && styles.reachedBar,
              isCompleted && styles.completedBar,
            ]}
          />
          <AppText
            variant="tabLabel"
            color={index === currentIndex ? currentColor : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={index === currentIndex && styles.currentLabel}
          >
            {t(`status.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primaryFill },
  completedBar: { backgroundColor: colors.success },
  currentLabel: { fontWeight: '600' },
}));
