import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { parseAmountCents } from '@footing/domain/money';
import type { FlagState, TransactionEvent } from '@footing/domain/transactions/types';
import type { Formatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/theme';
import { FLAG_TONES } from './flagAppearance';

const FLAG_ICONS: Record<FlagState, LucideIcon> = {
  none: FlagOff,
  flagged: Flag,
  answered: CornerDownRight,
  resolved: Check,
};

interface EventDescription {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string | null;
}

export function describeEvent(event: TransactionEvent, t: TFunction<'transactions'>): EventDescription {
  switch (event.type) {
    case 'flagChanged': {
      const { flagState, text } = event;
      return {
        icon: FLAG_ICONS[flagState],
        tone: FLAG_TONES[flagState],
        title: t(`history.${flagState}`),
        text,
      };
    }
    case 'answerSuperseded':
      return { icon: History, title: t('history.answerSuperseded'), text: event.text };
    case 'fieldEdited': {
      const { oldValue } = event;
      const newValue = event.newValue ?? t('history.noValue');
      const field = t(`field.${event.field}`);
      return oldValue === null
        ? { icon: Pencil, title: t('history.fieldSet', { field }), text: newValue }
        : {
            icon: Pencil,
            title: t('history.fieldChanged', { field }),
            text: t('history.change', { oldValue, newValue }),
          };
    }
    case 'editSuperseded':
      return {
        icon: History,
        title: t('history.editSuperseded', { field: t(`field.${event.field}`) }),
        text: event.newValue ?? t('history.noValue'),
      };
  }
}

/** An event stores amounts and dates in a locale-independent form. */
export function localizeEvent(
  event: TransactionEvent,
  currency: string,
  formatters: Formatters,
): TransactionEvent {
  if (event.type !== 'fieldEdited' || (event.field !== 'amountCents' && event.field !== 'date')) {
    return event;
  }
  function formatAmountText(text: string): string {
    const amount = parseAmountCents(text);
    return amount.isValid ? formatters.formatAmount(amount.amountCents, currency) : text;
  }
  const formatValue = event.field === 'date' ? formatters.formatFullDate : formatAmountText;
  return {
    ...event,
    oldValue: event.oldValue && formatValue(event.oldValue),
    newValue: event.newValue && formatValue(event.newValue),
  };
}
