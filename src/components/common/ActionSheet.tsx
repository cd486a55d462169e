import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { Tone } from '../../theme/theme';
import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { LabeledAction, SheetProps } from './types';

export interface SheetAction extends LabeledAction {
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends SheetProps {
  title?: string;
  text?: string;
  actions: readonly SheetAction[];
  /** Content under the actions, such as a `Notice`. */
  children?: ReactNode;
}

/** A menu of actions. It closes itself, and runs the chosen action after it is dismissed. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(sheetProps.onClose);

  return (
    <BottomSheet {...sheetProps} onDismissed={runDeferredAction}>
      <ListGroup>
        {actions.map(({ label, description, icon, tone, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />}
            isDisabled={isDisabled}
            onPress={() => closeWithAction(onPress)}
          />
        ))}
      </ListGroup>
      {children}
    </BottomSheet>
  );
}
