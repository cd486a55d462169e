import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS } from '@footing/domain/documents/detailFields';
import type { DocumentKind } from '@footing/domain/documents/types';
import { FilterPills } from '../common/FilterPills';

interface KindPillsProps {
  kind: DocumentKind;
  onChange: (kind: DocumentKind) => void;
}

export function KindPills({ kind, onChange }: KindPillsProps): ReactElement {
  const { t } = useTranslation('documents');
  const options = DOCUMENT_KINDS.map(value => ({ value, label: t(`kind.${value}`) }));
  return (
    <FilterPills accessibilityLabel={t('field.kind')} options={options} value={kind} onChange={onChange} />
  );
}
