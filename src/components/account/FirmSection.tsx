import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';

export function FirmSection(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();

  return (
    <>
      <SectionLabel>{t('firm.title')}</SectionLabel>
      <ListGroup>
        <ListRow
          title={t('firm.admin')}
          subtitle={t('firm.adminText')}
          leading={<IconTile icon={ShieldCheck} tone="accent" size="small" />}
          hasChevron
          onPress={() => navigation.navigate('Admin')}
        />
      </ListGroup>
    </>
  );
}
