import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { HeaderBanner } from '../sync/HeaderBanner';

export function ReadOnlyBanner(): ReactElement | null {
  const { t } = useTranslation('navigation');
  const isReadOnly = useAppSelector(selectIsReadOnly);
  return isReadOnly ? (
    <HeaderBanner tone="neutral" icon={Lock} title={t('readOnly.title')} text={t('readOnly.text')} />
  ) : null;
}
