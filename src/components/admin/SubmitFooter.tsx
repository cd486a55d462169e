import type { ReactElement } from 'react';
import type { ServerAction } from '../../hooks/useServerAction';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { LabeledAction } from '../common/types';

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
