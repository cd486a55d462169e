import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerDraft } from '../../hooks/transactions/useAnswerDraft';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useEnqueue } from '../../hooks/useEnqueue';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

/** Holds an answer that was still being typed when its flag closed. */
export function UnsentAnswerNotice({ transactionId }: { transactionId: string }): ReactElement | null {
  const { t } = useTranslation(['transactions', 'common']);
  const enqueueMutations = useEnqueue();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const [draft, setDraft] = useAnswerDraft(transactionId);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  const sendAnswer = useExclusiveAction(async () => {
    if (draft && (await enqueueMutations([{ type: 'answerFlag', payload: { transactionId, ...draft } }]))) {
      setDraft(undefined);
    }
  });

  return draft?.answer.trim() ? (
    <Notice tone="warning" title={t('answer.unsentTitle')} text={draft.answer}>
      {!isReadOnly && (
        <Button label={t('answer.sendAnyway')} variant="plain" size="small" onPress={sendAnswer} />
      )}
      <Button
        label={t('common:discard')}
        variant="dangerPlain"
        size="small"
        onPress={() => setIsDiscardVisible(true)}
      />
      <ConfirmSheet
        isVisible={isDiscardVisible}
        isDestructive
        title={t('answer.discardTitle')}
        confirmLabel={t('common:discard')}
        onConfirm={() => setDraft(undefined)}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Notice>
  ) : null;
}
