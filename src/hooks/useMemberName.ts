import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import { selectMember } from '../store/selectors/recordSelectors';
import { useAppSelector } from './useAppSelector';

/** Returns the name of a present or former member of the active company. */
export function useMemberName(userId: string | null): string {
  const { t } = useTranslation('navigation');
  const memberName = useAppSelector(state => {
    const member = selectMember(state, userId);
    return member && getMemberName(member);
  });
  return memberName || t('unknownMember');
}
