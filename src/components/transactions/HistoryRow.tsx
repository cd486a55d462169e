import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Comment } from '@footing/domain/comments/types';
import { parseAmountCents } from '@footing/domain/money';
import type { FlagState, TransactionEvent } from '@footing/domain/transactions/types';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { useMemberName } from '../../hooks/useMemberName';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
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

function describeEvent(event: TransactionEvent, t: TFunction<'transactions'>): EventDescription {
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
function localizeEvent(event: TransactionEvent, currency: string, formatters: Formatters): TransactionEvent {
  if (event.type !== 'fieldEdited' || (event.field !== 'amountCents' && event.field !== 'date')) {
    return event;
  }
  const formatValue = (value: string): string => {
    const amount = parseAmountCents(value);
    return amount.isValid
      ? formatters.formatAmount(amount.amountCents, currency)
      : formatters.formatFullDate(value);
  };
  return {
    ...event,
    oldValue: event.oldValue && formatValue(event.oldValue),
    newValue: event.newValue && formatValue(event.newValue),
  };
}

interface HistoryRowProps {
  comment: Comment;
  event: TransactionEvent;
  currency: string;
}

export const HistoryRow = memo(function HistoryRowView({
  comment,
  event,
  currency,
}: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const formatters = useFormatters();
  const authorName = useMemberName(comment.authorUserId);
  const {
    icon,
    tone = 'neutral',
    title,
    text,
  } = describeEvent(localizeEvent(event, currency, formatters), t);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size="small" isRound />
      <View style={styles.text}>
        <AppText variant="captionStrong">{title}</AppText>
        {text ? <AppText selectable>{text}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {authorName} · {formatters.formatDateTime(comment.createdAt)}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createStyles(({ layout, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: layout.cardPadding },
  text: { flex: 1, gap: 2 },
}));
