import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOutboxActions } from '../../hooks/outbox/useOutboxActions';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface OutboxItemButtonsProps {
  itemId: string;
  canRetry: boolean;
}

export function OutboxItemButtons({ itemId, canRetry }: OutboxItemButtonsProps): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const styles = useStyles();
  const { retryItem, discardItem } = useOutboxActions();
  // Holds the id, because a recycled list row can receive another item while the sheet is open.
  const [confirmation, setConfirmation] = useState({ itemId, isVisible: false });

  return (
    <View style={styles.buttons}>
      {canRetry ? (
        <Button size="small" variant="soft" label={t('common:retry')} onPress={() => retryItem(itemId)} />
      ) : null}
      <Button
        size="small"
        variant="dangerSoft"
        label={t('common:discard')}
        onPress={() => setConfirmation({ itemId, isVisible: true })}
      />
      <ConfirmSheet
        isVisible={confirmation.isVisible}
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onClose={() => setConfirmation({ ...confirmation, isVisible: false })}
        onConfirm={() => discardItem(confirmation.itemId)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
