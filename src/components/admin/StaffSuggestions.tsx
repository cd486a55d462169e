import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '@footing/domain/searchText';
import { useStaff } from '../../hooks/admin/useStaff';
import { useStaffOption } from '../../hooks/admin/useStaffOption';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { SectionLabel } from '../common/SectionLabel';

const MAX_SUGGESTION_COUNT = 5;

interface StaffSuggestionsProps {
  companyId: string;
  /** The content of the e-mail field. */
  query: string;
  onSelect: (email: string) => void;
}

/** Offers the matching staff who are not in the company yet, so that no known address has to be typed. */
export function StaffSuggestions({ companyId, query, onSelect }: StaffSuggestionsProps): ReactElement | null {
  const { t } = useTranslation('admin');
  const staff = useStaff().value ?? [];
  const buildStaffOption = useStaffOption();
  const normalizedQuery = normalizeSearchText(query);
  const suggestions = staff
    .filter(member => member.hasAccess && !member.companyIds.includes(companyId))
    .filter(member => normalizeSearchText(`${member.name} ${member.email}`).includes(normalizedQuery))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('invite.staffSuggestions')}</SectionLabel>
      <ListGroup>
        {suggestions.map(member => (
          <OptionRow
            key={member.id}
            option={buildStaffOption(member)}
            isSelected={member.email === normalizedQuery}
            hasAvatar
            onPress={() => onSelect(member.email)}
          />
        ))}
      </ListGroup>
    </>
  );
}
