import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import type { User } from '@footing/domain/users/types';
import { useSheet } from '../../hooks/useSheet';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { NameSheet } from './NameSheet';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { openCount, openSheet, sheetProps } = useSheet();
  const name = getMemberName(user);

  return (
    <>
      <ListGroup>
        <ListRow
          title={user.displayName || t('profile.addName')}
          accessibilityLabel={t('profile.editLabel', { name })}
          leading={<Avatar name={name} tone={user.role === 'client' ? 'primary' : 'accent'} size={52} />}
          trailing={
            <AppText variant="label" color="primary">
              {t('common:edit')}
            </AppText>
          }
          onPress={openSheet}
        >
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </ListRow>
      </ListGroup>
      {openCount > 0 && <NameSheet key={openCount} {...sheetProps} />}
    </>
  );
}
