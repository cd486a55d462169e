import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LedgerOptions, LedgerQuestion } from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusChip } from '../common/StatusChip';
import { QuestionForm } from './QuestionForm';

interface QuestionCardProps {
  /** The open questions. Only the first is asked, because its answer can change the others. */
  questions: LedgerQuestion[];
  preview: LedgerPreview;
  onAnswer: (options: LedgerOptions) => void;
}

export function QuestionCard({ questions, preview, onAnswer }: QuestionCardProps): ReactElement | null {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const [question] = questions;
  useAnnouncement(question && t(`questions.${question.kind}.title`));
  if (!question) {
    return null;
  }

  return (
    <Card>
      <View style={styles.heading}>
        <StatusChip label={t('question.remaining', { count: questions.length })} tone="warning" />
        <AppText role="heading" variant="section">
          {t(`questions.${question.kind}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`questions.${question.kind}.text`)}
        </AppText>
      </View>
      <QuestionForm key={question.kind} question={question} preview={preview} onAnswer={onAnswer} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'flex-start', gap: spacing.xs },
}));
