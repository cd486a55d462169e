import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerQuestion } from '@footing/domain/ledger/reading';
import { useChoiceLabel } from '../../hooks/ledger/useChoiceLabel';
import { ActionRow } from '../common/ActionRow';
import { Button } from '../common/Button';
import { CheckboxMark } from '../common/CheckboxMark';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const COLLAPSED_ROW_COUNT = 4;

interface AccountChecklistProps {
  question: LedgerQuestion;
  onSubmit: (accounts: string[]) => void;
}

/** A ledger has dozens of accounts, so the selected ones come first and the rest open on request. */
export function AccountChecklist({ question, onSubmit }: AccountChecklistProps): ReactElement {
  const { t } = useTranslation('ledger');
  const getChoiceLabel = useChoiceLabel();
  const { kind, choices, selectedValues } = question;
  const [accounts, setAccounts] = useState(selectedValues);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChoices = [
    ...choices.filter(choice => selectedValues.includes(choice.value)),
    ...choices.filter(choice => !selectedValues.includes(choice.value)),
  ].slice(0, isExpanded ? undefined : Math.max(selectedValues.length, COLLAPSED_ROW_COUNT));
  const isIncomplete = kind === 'accountSelection' && accounts.length === 0;

  function toggleAccount(account: string): void {
    setAccounts(
      accounts.includes(account) ? accounts.filter(other => other !== account) : [...accounts, account],
    );
  }

  return (
    <>
      <ListGroup>
        {shownChoices.map(({ value, rowCount = 0 }) => (
          <ListRow
            key={value}
            role="checkbox"
            isChecked={accounts.includes(value)}
            title={getChoiceLabel(kind, value)}
            value={t('preview.rowCount', { count: rowCount })}
            leading={<CheckboxMark isChecked={accounts.includes(value)} />}
            onPress={() => toggleAccount(value)}
          />
        ))}
        {shownChoices.length < choices.length && (
          <ActionRow
            label={t('question.showAllAccounts', { count: choices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <Button
        label={
          isIncomplete
            ? t('question.chooseAccount')
            : t('question.confirmAccounts', { count: accounts.length })
        }
        isDisabled={isIncomplete}
        onPress={() => onSubmit(accounts)}
      />
    </>
  );
}
