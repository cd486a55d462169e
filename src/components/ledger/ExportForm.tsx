import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '@footing/domain/dates';
import type { LastExport } from '@footing/domain/ledger/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { useLedgerExport, type ExportRequest } from '../../hooks/ledger/useLedgerExport';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { selectCompanyName, selectIsStaff } from '../../store/selectors/accountSelectors';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { OptionRow } from '../common/OptionRow';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SegmentedControl } from '../common/SegmentedControl';
import type { SelectOption } from '../common/types';
import { CompanyStackHeader } from '../company/CompanyStackHeader';
import { BusyArea } from './BusyArea';
import { ChangedScopeRow } from './ChangedScopeRow';
import { ExportStatus } from './ExportStatus';
import { OnlineButton } from './OnlineButton';
import { PeriodField } from './PeriodField';

type ExportContent = ExportRequest['content'];
type RangeType = 'changed' | 'month' | 'all' | 'taxYear';

interface Selection {
  content: ExportContent;
  rangeType: RangeType;
  /** `YYYY-MM` */
  month: string;
  /** `YYYY` */
  taxYear: string;
}

/** Books and taxes are prepared for the period that has just ended. */
function getDefaultPeriods(today: CalendarDate): Pick<Selection, 'month' | 'taxYear'> {
  const lastMonthEnd = addCalendarDays(`${today.slice(0, 7)}-01`, -1);
  return { month: lastMonthEnd.slice(0, 7), taxYear: String(Number.parseInt(today, 10) - 1) };
}

function buildRequest({ content, rangeType, month, taxYear }: Selection): ExportRequest {
  if (rangeType === 'taxYear') {
    return { content: 'documents', period: { type: rangeType, taxYear: Number(taxYear) } };
  }
  if (rangeType !== 'month') {
    return { content: 'transactions', scope: { type: rangeType } };
  }
  const period = { type: rangeType, month };
  return content === 'documents' ? { content, period } : { content, scope: period };
}

export function ExportForm({
  companyId,
  initialContent,
}: {
  companyId: string;
  initialContent: ExportContent;
}): ReactElement {
  const { t } = useTranslation('ledger', { keyPrefix: 'export' });
  const today = useToday();
  const isStaff = useAppSelector(selectIsStaff);
  const companyName = useAppSelector(selectCompanyName);
  const { state, exportFile, shareFile, resetState } = useLedgerExport(companyId);
  const defaultRangeTypes = { transactions: isStaff ? 'changed' : 'all', documents: 'month' } as const;
  const [selection, setSelection] = useState<Selection>({
    content: initialContent,
    rangeType: defaultRangeTypes[initialContent],
    ...getDefaultPeriods(today),
  });
  const [confirmedExport, setConfirmedExport] = useState<LastExport | null>(null);
  const { content, rangeType } = selection;
  const periodType = rangeType === 'month' || rangeType === 'taxYear' ? rangeType : null;
  const isTransactions = content === 'transactions';

  function changeSelection(changes: Partial<Selection>): void {
    setSelection({ ...selection, ...changes });
    resetState();
  }

  function startExport(): Promise<void> {
    const date = periodType ? selection[periodType] : today;
    const fileName = t(`fileNames.${rangeType === 'changed' ? rangeType : content}`, { companyName, date });
    return exportFile(buildRequest(selection), fileName);
  }

  function renderRangeRow(option: SelectOption<RangeType>): ReactElement {
    return (
      <OptionRow
        option={option}
        isSelected={option.value === rangeType}
        hasAvatar={false}
        onPress={() => changeSelection({ rangeType: option.value })}
      />
    );
  }

  const footer = (
    <ExportStatus
      companyId={companyId}
      content={content}
      state={state}
      emptyText={t(rangeType === 'changed' || rangeType === 'all' ? `emptyText_${rangeType}` : 'emptyText')}
      onShare={shareFile}
      onConfirmed={lastExport => {
        setConfirmedExport(lastExport);
        resetState();
      }}
    >
      <OnlineButton
        label={t(isTransactions ? 'exportCsv' : 'exportZip')}
        icon={Download}
        offlineText={t('offline')}
        isLoading={state.status === 'running'}
        onPress={startExport}
      />
    </ExportStatus>
  );

  return (
    <Screen header={<CompanyStackHeader title={t('title')} />} footer={footer}>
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
          <AppText color="textSecondary">{t(`${content}Text`)}</AppText>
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
          </ListGroup>
          {periodType && (
            <PeriodField
              type={periodType}
              value={selection[periodType]}
              today={today}
              onChange={value => changeSelection({ [periodType]: value })}
            />
          )}
        </BusyArea>
      </ScreenScrollView>
    </Screen>
  );
}
