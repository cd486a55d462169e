import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentStatus } from '@footing/domain/documents/types';
import type { Tone } from '../../theme/theme';
import { StatusChip } from '../common/StatusChip';

const TONE_BY_STATUS: Record<DocumentStatus, Tone> = {
  pending: 'neutral',
  uploading: 'neutral',
  uploaded: 'primary',
  failed: 'danger',
  processed: 'success',
};

export function DocumentStatusChip({ status }: { status: DocumentStatus }): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <StatusChip
      label={t(`status.${status}`)}
      tone={TONE_BY_STATUS[status]}
      icon={status === 'pending' ? Clock : undefined}
    />
  );
}
