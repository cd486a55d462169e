import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldVersion } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMemberName } from '../../hooks/useMemberName';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';

interface FieldNoteProps {
  version: FieldVersion | undefined;
  /** Text that the user typed for this field and has not saved. */
  draft?: string;
}

/** Under a field: who set its value, unless the user did, and the user's unsaved text. */
export function FieldNote({ version, draft }: FieldNoteProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const userId = useAppSelector(selectUserId);
  const editorName = useMemberName(version?.userId ?? null);

  return (
    <>
      {version && version.userId !== userId && (
        <AppText variant="caption" color="accent" align="right" style={styles.note}>
          {t('detail.updatedBy', { name: editorName })}
        </AppText>
      )}
      {draft ? (
        <AppText variant="caption" color="warning" align="right" numberOfLines={2} style={styles.note}>
          {t('detail.unsavedDraft', { draft })}
        </AppText>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  // The note overlaps the bottom padding of its row, which must still receive presses.
  note: {
    marginTop: -10,
    marginBottom: spacing.md,
    paddingHorizontal: layout.cardPadding,
    pointerEvents: 'none',
  },
}));
