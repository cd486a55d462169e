import ExternalLink from 'lucide-react-native/icons/external-link';
import FileLock from 'lucide-react-native/icons/file-lock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrivacyPolicyLink } from '../../hooks/auth/usePrivacyPolicyLink';
import { useDependencies } from '../../hooks/useDependencies';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';

export function AboutSection(): ReactElement {
  const { t } = useTranslation('account');
  const { config } = useDependencies();
  const openPrivacyPolicy = usePrivacyPolicyLink();

  return (
    <>
      <SectionLabel>{t('about.title')}</SectionLabel>
      <ListGroup>
        <ListRow
          role="link"
          title={t('about.privacyPolicy')}
          leading={<IconTile icon={FileLock} tone="neutral" size="small" />}
          trailing={<Icon icon={ExternalLink} size={18} />}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          title={t('about.version')}
          leading={<IconTile icon={Info} tone="neutral" size="small" />}
          value={config.appVersion}
        />
      </ListGroup>
    </>
  );
}
