import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LastExport } from '@footing/domain/ledger/types';
import { useLedgerHistory } from '../../hooks/ledger/useLedgerHistory';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import type { SelectOption } from '../common/types';

interface ChangedScopeRowProps {
  companyId: string;
  /** An export that was confirmed after the history had loaded. */
  confirmedExport: LastExport | null;
  renderRow: (option: SelectOption<'changed'>) => ReactElement;
}

/** The staff-only choice, which says when the last export was. */
export function ChangedScopeRow({
  companyId,
  confirmedExport,
  renderRow,
}: ChangedScopeRowProps): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const { formatDateTime } = useFormatters();
  const { data: history } = useLedgerHistory(companyId);
  const lastExport = confirmedExport ?? history?.lastExport;
  const name = useMemberName(lastExport?.exportedBy ?? null);
  const description = lastExport
    ? t('lastExport', { time: formatDateTime(lastExport.startedAt), name })
    : t(history ? 'noLastExport' : 'changedText');

  return renderRow({ value: 'changed', label: t('changed'), description, icon: RefreshCw, tone: 'success' });
}
