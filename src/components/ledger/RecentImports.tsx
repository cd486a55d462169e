import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useLedgerHistory } from '../../hooks/ledger/useLedgerHistory';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SkeletonList } from '../common/SkeletonList';
import { ErrorNotice } from './ErrorNotice';
import { RecentImportRow } from './RecentImportRow';

interface RecentImportsProps {
  companyId: string;
  onOpen: (record: LedgerImport) => void;
  /** Undefined makes the list read-only. */
  onUndo: ((record: LedgerImport) => void) | undefined;
}

export function RecentImports({ companyId, onOpen, onUndo }: RecentImportsProps): ReactElement {
  const { t } = useTranslation(['ledger', 'outbox']);
  const isOffline = useAppSelector(selectIsOffline);
  const { data: history, error, reloadData } = useLedgerHistory(companyId);

  if (history) {
    return (
      <ListGroup>
        {history.imports.length === 0 && (
          <ListRow
            title={t('start.noImportsTitle')}
            subtitle={t('start.noImportsText')}
            leading={<IconTile icon={Inbox} tone="neutral" />}
          />
        )}
        {history.imports.map(record => (
          <RecentImportRow
            key={record.id}
            record={record}
            onPress={() => onOpen(record)}
            onUndo={onUndo && (() => onUndo(record))}
          />
        ))}
      </ListGroup>
    );
  }
  if (isOffline) {
    return (
      <ListGroup>
        <ListRow
          title={t('outbox:nothingSaved.title')}
          subtitle={t('outbox:nothingSaved.text')}
          leading={<IconTile icon={CloudOff} tone="neutral" />}
        />
      </ListGroup>
    );
  }
  return error ? (
    <ErrorNotice error={error} onRetry={reloadData} />
  ) : (
    <SkeletonList rowCount={2} hasLeading={false} />
  );
}
