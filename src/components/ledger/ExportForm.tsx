import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LastExport } from '@footing/domain/ledger/types';
import {
  buildExportRequest,
  getDefaultPeriods,
  type ExportContent,
  type ExportRangeType,
  type ExportSelection,
} from '../../hooks/ledger/exportSelection';
import { useLedgerExport } from '../../hooks/ledger/useLedgerExport';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { selectCompanyName, selectIsStaff } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SectionLabel } from '../common/SectionLabel';
import { SegmentedControl } from '../common/SegmentedControl';
import type { SelectOption } from '../common/types';
import { BusyArea } from './BusyArea';
import { ChangedScopeRow } from './ChangedScopeRow';
import { ExportConfirmation } from './ExportConfirmation';
import { ExportStatus } from './ExportStatus';
import { LedgerHeader } from './LedgerHeader';
import { OnlineButton } from './OnlineButton';
import { PeriodRow } from './PeriodRow';

interface ExportFormProps {
  companyId: string;
  initialContent: ExportContent;
}

export function ExportForm({ companyId, initialContent }: ExportFormProps): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const styles = useStyles();
  const today = useToday();
  const isStaff = useAppSelector(selectIsStaff);
  const companyName = useAppSelector(selectCompanyName);
  const { state, exportFile, shareFile, resetState } = useLedgerExport(companyId);
  const defaultRangeTypes = { transactions: isStaff ? 'changed' : 'all', documents: 'month' } as const;
  const [selection, setSelection] = useState<ExportSelection>({
    content: initialContent,
    rangeType: defaultRangeTypes[initialContent],
    ...getDefaultPeriods(today),
  });
  const [confirmedExport, setConfirmedExport] = useState<LastExport | null>(null);
  const { content, rangeType } = selection;
  const isTransactions = content === 'transactions';

  function changeSelection(changes: Partial<ExportSelection>): void {
    setSelection({ ...selection, ...changes });
    resetState();
  }

  function startExport(): Promise<void> {
    const date = rangeType === 'month' || rangeType === 'taxYear' ? selection[rangeType] : today;
    const fileName = t(`fileNames.${rangeType === 'changed' ? rangeType : content}`, { companyName, date });
    return exportFile(buildExportRequest(selection), fileName);
  }

  function finishExport(lastExport: LastExport): void {
    setConfirmedExport(lastExport);
    resetState();
  }

  function renderRangeRow(option: SelectOption<ExportRangeType>): ReactElement {
    return (
      <OptionRow
        option={option}
        isSelected={option.value === rangeType}
        hasAvatar={false}
        onPress={() => changeSelection({ rangeType: option.value })}
      />
    );
  }

  function renderPeriodRow(type: 'month' | 'taxYear'): ReactElement {
    return (
      <PeriodRow
        type={type}
        value={selection[type]}
        today={today}
        onChange={value => changeSelection({ [type]: value })}
      />
    );
  }

  const footer = (
    <>
      <ExportStatus selection={selection} state={state} onShare={shareFile} />
      {isStaff && state.status === 'ready' && state.file.completeAt !== null ? (
        <ExportConfirmation
          companyId={companyId}
          startedAt={state.file.completeAt}
          onConfirmed={finishExport}
        />
      ) : (
        <OnlineButton
          label={t(isTransactions ? 'exportCsv' : 'exportZip')}
          icon={Download}
          isLoading={state.status === 'running'}
          onPress={startExport}
        />
      )}
    </>
  );

  return (
    <Screen header={<LedgerHeader title={t('title')} offlineText={t('offline')} />} footer={footer}>
      <ScreenScrollView>
        <BusyArea isBusy={state.status === 'running'}>
          <SegmentedControl<ExportContent>
            options={[
              { value: 'transactions', label: t('transactions') },
              { value: 'documents', label: t('documents') },
            ]}
            value={content}
            onChange={value => changeSelection({ content: value, rangeType: defaultRangeTypes[value] })}
          />
          <SectionLabel>{t('range')}</SectionLabel>
          <ListGroup>
            {isTransactions && isStaff && (
              <ChangedScopeRow
                companyId={companyId}
                confirmedExport={confirmedExport}
                renderRow={renderRangeRow}
              />
            )}
            {renderRangeRow({
              value: 'month',
              label: t('month'),
              description: t(isTransactions ? 'transactionMonthText' : 'documentMonthText'),
              icon: CalendarDays,
            })}
            {rangeType === 'month' && renderPeriodRow(rangeType)}
            {renderRangeRow(
              isTransactions
                ? { value: 'all', label: t('all'), description: t('allText'), icon: Layers, tone: 'accent' }
                : {
                    value: 'taxYear',
                    label: t('taxYear'),
                    description: t('taxYearText'),
                    icon: Landmark,
                    tone: 'accent',
                  },
            )}
            {rangeType === 'taxYear' && renderPeriodRow(rangeType)}
          </ListGroup>
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {t(`${content}Text`)}
          </AppText>
        </BusyArea>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  description: { paddingHorizontal: spacing.xs },
}));
