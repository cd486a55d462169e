import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportSelection } from '../../hooks/ledger/exportSelection';
import type { ExportedFile, ExportState } from '../../hooks/ledger/useLedgerExport';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { ErrorNotice } from './ErrorNotice';

interface ExportStatusProps {
  selection: ExportSelection;
  state: ExportState;
  onShare: (file: ExportedFile) => void;
}

export function ExportStatus({ selection, state, onShare }: ExportStatusProps): ReactElement | null {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const { content, rangeType } = selection;

  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <AppText variant="caption" color="textSecondary" align="center" isTabular>
          {t('preparing', { count: state.itemCount })}
        </AppText>
      );
    case 'empty':
      return (
        <Notice
          tone="neutral"
          title={t('emptyTitle')}
          text={t(`emptyText.${rangeType === 'changed' || rangeType === 'all' ? rangeType : content}`)}
        />
      );
    case 'failed':
      return <ErrorNotice error={state.error} />;
    case 'ready':
      return (
        <Notice
          tone="success"
          title={t(content === 'transactions' ? 'transactionCount' : 'documentCount', {
            count: state.file.itemCount,
          })}
          text={state.file.fileName}
          action={{ label: t('share'), onPress: () => onShare(state.file) }}
        />
      );
  }
}
