import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { SheetProps } from './types';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`, once the sheet is dismissed. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeWithAction, runDeferredAction } = useDeferredAction(sheetProps.onClose);

  return (
    <BottomSheet
      {...sheetProps}
      onDismissed={runDeferredAction}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeWithAction(onConfirm)}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="soft" onPress={sheetProps.onClose} />
        </>
      }
    />
  );
}
