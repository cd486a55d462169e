import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { isImportUnfinished } from '../../hooks/ledger/useImportRun';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { OnlineButton } from './OnlineButton';

interface RecentImportRowProps {
  record: LedgerImport;
  onPress: () => void;
  onUndo?: () => void;
}

export function RecentImportRow({ record, onPress, onUndo }: RecentImportRowProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatConversationTime } = useFormatters();
  const { fileName, status, createdCount, createdAt } = record;
  const importerName = useMemberName(record.createdBy);
  const canUndo = onUndo && status === 'completed' && createdCount > 0;

  return (
    <ListRow
      title={fileName}
      subtitle={joinDetails([
        t('status.createdCount', { count: createdCount }),
        formatConversationTime(createdAt),
        importerName,
      ])}
      subtitleLines={1}
      onPress={onPress}
      hasChevron={!canUndo}
      trailing={
        <>
          {isImportUnfinished(record) && <StatusChip label={t('status.paused')} tone="warning" />}
          {status === 'undone' && <StatusChip label={t('status.undoneChip')} tone="neutral" />}
        </>
      }
      trailingControl={
        canUndo && (
          <OnlineButton
            label={t('status.undo')}
            accessibilityLabel={t('status.undoFile', { fileName })}
            variant="soft"
            size="small"
            onPress={onUndo}
          />
        )
      }
    />
  );
}
