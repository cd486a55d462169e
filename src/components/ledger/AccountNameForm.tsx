import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerQuestion } from '@footing/domain/ledger/reading';
import { accountNameSchema } from '@footing/domain/ledger/schemas';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccountNames } from '../../store/selectors/transactionSelectors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SingleFieldForm } from './SingleFieldForm';

const MAX_SUGGESTION_COUNT = 12;

interface AccountNameFormProps {
  question: LedgerQuestion;
  onSubmit: (accountName: string) => void;
}

/** Offers the accounts used with this layout, then the company's other accounts, then a field for a new one. */
export function AccountNameForm({ question, onSubmit }: AccountNameFormProps): ReactElement {
  const { t } = useTranslation('ledger');
  const companyAccounts = useAppSelector(selectAccountNames);
  const accounts = [...new Set([...question.choices.map(choice => choice.value), ...companyAccounts])];

  return (
    <>
      <ListGroup>
        {accounts.slice(0, MAX_SUGGESTION_COUNT).map(account => (
          <ListRow key={account} title={account} hasChevron onPress={() => onSubmit(account)} />
        ))}
      </ListGroup>
      <SingleFieldForm
        label={t(accounts.length > 0 ? 'question.otherAccountName' : 'question.accountName')}
        placeholder={t('question.accountPlaceholder')}
        autoCapitalize="sentences"
        schema={accountNameSchema}
        submitLabel={t('question.useAccountName')}
        onSubmit={onSubmit}
      />
    </>
  );
}
