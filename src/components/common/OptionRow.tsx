import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { SelectOption } from './types';

interface OptionRowProps {
  option: SelectOption<unknown>;
  isSelected: boolean;
  hasAvatar: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, hasAvatar, onPress }: OptionRowProps): ReactElement {
  const { label, description, icon, tone } = option;
  const avatar = hasAvatar && <Avatar name={label} tone={tone} size={44} />;

  return (
    <ListRow
      role="radio"
      isChecked={isSelected}
      title={label}
      subtitle={description}
      leading={icon ? <IconTile icon={icon} tone={tone} isRound={hasAvatar} /> : avatar}
      trailing={isSelected && <Icon icon={CircleCheck} size={22} color="primary" />}
      onPress={onPress}
    />
  );
}
