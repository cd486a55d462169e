import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canTransitionFlag } from '@footing/domain/transactions/flags';
import type { Transaction } from '@footing/domain/transactions/types';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { QuestionSheet } from './QuestionSheet';

interface StaffFlagActionsProps {
  transaction: Transaction;
  isDisabled: boolean;
  /** Called when an answer has been resolved or questioned again. */
  onAnswerHandled: () => void;
}

export function StaffFlagActions({
  transaction,
  isDisabled,
  onAnswerHandled,
}: StaffFlagActionsProps): ReactElement {
  const { id, flagState } = transaction;
  const { t } = useTranslation('transactions');
  const { transitionFlags } = useTransactionActions();
  const [openSheet, setOpenSheet] = useState<'question' | 'unflag' | null>(null);
  const canFlag = canTransitionFlag(flagState, 'flagged', 'accountant');
  const canUnflag = canTransitionFlag(flagState, 'none', 'accountant');
  const canResolve = canTransitionFlag(flagState, 'resolved', 'accountant');

  const resolveFlag = useExclusiveAction(async () => {
    if (await transitionFlags([transaction], 'resolved')) {
      onAnswerHandled();
    }
  });

  return (
    <View style={styles.buttons}>
      {canFlag && (
        <Button
          label={flagState === 'none' ? t('action.flagWithQuestion') : t('action.flagAgain')}
          icon={Flag}
          variant={flagState === 'none' ? 'primary' : 'soft'}
          onPress={() => setOpenSheet('question')}
          style={styles.button}
        />
      )}
      {canUnflag && (
        <Button
          label={t('action.unflag')}
          icon={FlagOff}
          variant="soft"
          onPress={() => setOpenSheet('unflag')}
          style={styles.button}
        />
      )}
      {canResolve && (
        <Button
          label={t('action.resolve')}
          icon={Check}
          isDisabled={isDisabled}
          onPress={resolveFlag}
          style={styles.button}
        />
      )}
      <QuestionSheet
        isVisible={openSheet === 'question'}
        transactions={canFlag ? [transaction] : []}
        draftKey={`transactions/${id}/question`}
        onClose={() => setOpenSheet(null)}
        onFlagged={canResolve ? onAnswerHandled : undefined}
      />
      <ConfirmSheet
        isVisible={openSheet === 'unflag' && canUnflag}
        title={t('unflag.title')}
        text={t('unflag.text')}
        confirmLabel={t('unflag.confirm')}
        onConfirm={() => transitionFlags([transaction], 'none')}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
