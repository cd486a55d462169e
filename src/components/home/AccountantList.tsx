import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectAccountants } from '../../store/selectors/homeSelectors';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function AccountantList(): ReactElement | null {
  const accountants = useAppSelector(selectAccountants);

  return accountants.length === 0 ? null : (
    <ListGroup>
      {accountants.map(accountant => (
        <AccountantRow key={accountant.id} name={getMemberName(accountant)} />
      ))}
    </ListGroup>
  );
}

function AccountantRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isReadOnly = useAppSelector(selectIsReadOnly);

  return (
    <ListRow
      title={name}
      subtitle={t('yourAccountant')}
      leading={<Avatar name={name} tone="accent" />}
      trailingControl={
        isReadOnly ? null : (
          <Button
            size="small"
            variant="soft"
            label={t('message')}
            accessibilityLabel={t('messagePerson', { name })}
            onPress={() => navigation.popTo('Main', { screen: 'Messages' })}
          />
        )
      }
    />
  );
}
