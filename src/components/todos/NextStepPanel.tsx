import CircleArrowRight from 'lucide-react-native/icons/circle-arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWaitingOnStaff } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function NextStepPanel({ todo }: { todo: Todo }): ReactElement | null {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const isStaff = useAppSelector(selectIsStaff);

  // A submission keeps the stored next step, which the client has then already done.
  if (!isStaff && isWaitingOnStaff(todo)) {
    return (
      <View style={[styles.panel, styles.submittedPanel]}>
        <Icon icon={CircleCheck} size={20} color="success" />
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="success">
            {t('list.withAccountant')}
          </AppText>
          <AppText>{t('nothingNeeded')}</AppText>
          {todo.nextStep ? (
            <AppText variant="caption" color="textSecondary" selectable>
              {t('detail.latestNote', { nextStep: todo.nextStep })}
            </AppText>
          ) : null}
        </View>
      </View>
    );
  }
  if (!todo.nextStep || todo.status === 'completed') {
    return null;
  }
  return (
    <View style={styles.panel}>
      <Icon icon={CircleArrowRight} size={20} color="primary" />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="primary">
          {t('nextStep')}
        </AppText>
        <AppText selectable>{todo.nextStep}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  panel: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
  },
  submittedPanel: { backgroundColor: colors.successSoft },
  texts: { flex: 1, gap: 2 },
}));
