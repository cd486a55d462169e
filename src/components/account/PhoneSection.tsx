import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferenceUpdate } from '../../hooks/account/usePreferenceUpdate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { SectionLabel } from '../common/SectionLabel';
import { LockRow } from './LockRow';

export function PhoneSection(): ReactElement {
  const { t } = useTranslation('account');
  const savePreferences = usePreferenceUpdate();
  const currentAppearance = useAppSelector(state => state.preferences.appearance);
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <SectionLabel>{t('phoneTitle')}</SectionLabel>
      <ListGroup>
        <LockRow />
        <ListRow
          title={t('appearance.title')}
          leading={<IconTile icon={SunMoon} tone="warning" size="small" />}
          value={t(`appearance.${currentAppearance}`)}
          hasChevron
          onPress={openSheet}
        />
      </ListGroup>
      <OptionSheet
        {...sheetProps}
        title={t('appearance.title')}
        options={[
          { value: 'system', label: t('appearance.system'), icon: Smartphone, tone: 'primary' },
          { value: 'light', label: t('appearance.light'), icon: Sun, tone: 'warning' },
          { value: 'dark', label: t('appearance.dark'), icon: Moon, tone: 'accent' },
        ]}
        value={currentAppearance}
        isImmediate
        onSelect={appearance => savePreferences({ appearance })}
      />
    </>
  );
}
