import { useTranslation } from 'react-i18next';
import { selectUser } from '../../store/selectors/accountSelectors';
import { getFirstName } from '../../utils/names';
import { useAppSelector } from '../useAppSelector';

export function useGreeting(): string {
  const { t } = useTranslation('home');
  const displayName = useAppSelector(state => selectUser(state)?.displayName);
  return displayName ? t('greeting', { name: getFirstName(displayName) }) : t('greetingWithoutName');
}
