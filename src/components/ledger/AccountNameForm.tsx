import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { LedgerQuestion } from '@footing/domain/ledger/reading';
import { accountNameSchema } from '@footing/domain/ledger/schemas';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAccountNames } from '../../store/selectors/transactionSelectors';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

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
  const { control, handleSubmit } = useForm({
    defaultValues: { accountName: '' },
    resolver: yupResolver(object({ accountName: accountNameSchema })),
  });
  const submitForm = handleSubmit(({ accountName }) => onSubmit(accountName));

  return (
    <>
      <ListGroup>
        {accounts.slice(0, MAX_SUGGESTION_COUNT).map(account => (
          <ListRow key={account} title={account} hasChevron onPress={() => onSubmit(account)} />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="accountName"
        label={t(accounts.length > 0 ? 'question.otherAccountName' : 'question.accountName')}
        placeholder={t('question.accountPlaceholder')}
        autoCapitalize="sentences"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('question.useAccountName')} variant="soft" onPress={submitForm} />
    </>
  );
}
