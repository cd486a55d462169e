import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_FLAG_ANSWER_LENGTH } from '@footing/domain/transactions/limits';
import type { FlagAnswerForm } from '../../hooks/transactions/useFlagAnswer';
import { useTheme } from '../../theme/useTheme';
import { TextField } from '../common/TextField';
import { QuickPhrases } from './QuickPhrases';

export function AnswerField({
  form: { answer, error, changeAnswer },
}: {
  form: FlagAnswerForm;
}): ReactElement {
  const { t } = useTranslation('transactions');
  const { layout } = useTheme();

  return (
    <>
      <TextField
        label={t('answer.label')}
        isLabelHidden
        value={answer}
        placeholder={t('answer.placeholder')}
        error={error}
        maxLength={MAX_FLAG_ANSWER_LENGTH}
        multiline
        inputStyle={styles.input}
        onChangeText={changeAnswer}
      />
      <QuickPhrases
        phrases={[t('answer.personalExpense'), t('answer.noReceipt'), t('answer.notSure')]}
        text={answer}
        parentPadding={layout.cardPadding}
        onChangeText={changeAnswer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 44 },
});
