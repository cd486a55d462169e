import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerQuestion, QuestionChoice } from '@footing/domain/ledger/reading';
import { useChoiceLabel } from '../../hooks/ledger/useChoiceLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';

interface ChoiceListProps {
  question: LedgerQuestion;
  currency: string;
  onSelect: (value: string) => void;
}

/** The answers to a question with one answer. Each shows how the example would be read. */
export function ChoiceList({ question, currency, onSelect }: ChoiceListProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatAmount, formatFullDate } = useFormatters();
  const getChoiceLabel = useChoiceLabel();
  const { kind, isOpen, choices, selectedValues } = question;

  function describeChoice({ value, date, amountCents, rowCount }: QuestionChoice): {
    title: string;
    subtitle?: string;
  } {
    const label = getChoiceLabel(kind, value);
    if (date) {
      return { title: formatFullDate(date), subtitle: label };
    }
    if (amountCents !== undefined) {
      const direction = t(amountCents < 0 ? 'preview.moneyOut' : 'preview.moneyIn');
      const subtitle = formatAmount(amountCents, currency, { showPlus: true });
      return { title: kind === 'signConvention' ? direction : label, subtitle };
    }
    return { title: label, subtitle: rowCount ? t('preview.rowCount', { count: rowCount }) : undefined };
  }

  const selectionMark = isOpen ? (
    <StatusChip label={t('question.suggested')} tone="primary" />
  ) : (
    <Icon icon={CircleCheck} size={22} color="primary" />
  );

  return (
    <ListGroup>
      {choices.map(choice => (
        <ListRow
          key={choice.value}
          {...describeChoice(choice)}
          role="radio"
          isChecked={!isOpen && selectedValues.includes(choice.value)}
          trailing={selectedValues.includes(choice.value) && selectionMark}
          hasChevron={isOpen}
          onPress={() => onSelect(choice.value)}
        />
      ))}
    </ListGroup>
  );
}
