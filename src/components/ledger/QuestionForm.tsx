import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  OPTION_BY_QUESTION_KIND,
  type LedgerOptions,
  type LedgerQuestion,
} from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { AccountChecklist } from './AccountChecklist';
import { AccountNameForm } from './AccountNameForm';
import { ChoiceList } from './ChoiceList';
import { LedgerFieldsRow } from './LedgerFieldsRow';

interface QuestionFormProps {
  question: LedgerQuestion;
  preview: LedgerPreview;
  onAnswer: (options: LedgerOptions) => void;
}

/** A question's example from the file, and the controls that answer it. */
export function QuestionForm({ question, preview, onAnswer }: QuestionFormProps): ReactElement {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const companyCurrency = useAppSelector(selectCurrency);
  const { kind, example } = question;
  // Columns are easier to check on the transaction that they produce than on the raw row.
  const exampleRow = OPTION_BY_QUESTION_KIND[kind] === 'columns' ? preview.rows[0] : undefined;

  function submitAnswer(value: string | string[]): void {
    onAnswer({ [OPTION_BY_QUESTION_KIND[kind]]: value });
  }

  function renderControls(): ReactElement {
    switch (kind) {
      case 'noHeader':
      case 'columnMapping':
        return (
          <Button
            label={t('question.confirmColumns')}
            onPress={() => onAnswer({ columns: preview.mapping })}
          />
        );
      case 'accountName':
        return <AccountNameForm question={question} onSubmit={submitAnswer} />;
      case 'accountSelection':
      case 'cardAccountSelection':
        return <AccountChecklist question={question} onSubmit={submitAnswer} />;
      default:
        return (
          <ChoiceList
            question={question}
            currency={preview.totals[0]?.currency ?? companyCurrency}
            onSelect={submitAnswer}
          />
        );
    }
  }

  return (
    <>
      {exampleRow && (
        <ListGroup>
          <LedgerFieldsRow fields={exampleRow} />
        </ListGroup>
      )}
      {!exampleRow && example && (
        <View accessible style={styles.example}>
          <AppText variant="caption" color="textSecondary">
            {t('preview.row', { rowNumber: example.rowNumber })}
          </AppText>
          <AppText variant="bodyMedium">{example.text}</AppText>
        </View>
      )}
      {renderControls()}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  example: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
