import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlagState } from '@footing/domain/transactions/types';
import { StatusChip } from '../common/StatusChip';
import { FLAG_TONES } from './flagAppearance';

export function FlagChip({ flagState }: { flagState: FlagState }): ReactElement {
  const { t } = useTranslation('transactions');
  return <StatusChip label={t(`flagState.${flagState}`)} tone={FLAG_TONES[flagState]} />;
}
