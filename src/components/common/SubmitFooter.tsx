import type { ReactElement } from 'react';
import type { ServerAction } from '../../hooks/useServerAction';
import { Button } from './Button';
import { Notice } from './Notice';
import type { LabeledAction } from './types';

interface SubmitFooterProps extends LabeledAction {
  action: ServerAction;
  isDisabled?: boolean;
}

/** A form's button. The server's refusal sits right above it, where the keyboard cannot hide it. */
export function SubmitFooter({ action, ...buttonProps }: SubmitFooterProps): ReactElement {
  return (
    <>
      {action.error && <Notice tone="danger" text={action.error.message} />}
      <Button {...buttonProps} isLoading={action.isRunning} />
    </>
  );
}
