import type { ReactElement } from 'react';
import type { ServerAction } from '../../hooks/useServerAction';
import { Button } from './Button';
import { Notice } from './Notice';
import type { LabeledAction } from './types';

/** A form's button. The server's refusal sits right above it, where the keyboard cannot hide it. */
export function SubmitFooter({
  action,
  ...buttonProps
}: LabeledAction & { action: ServerAction }): ReactElement {
  return (
    <>
      {action.error && <Notice tone="danger" text={action.error.message} />}
      <Button {...buttonProps} isLoading={action.isRunning} />
    </>
  );
}
