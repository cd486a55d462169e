import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme/theme';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

/** A choice of a segmented control or a row of pills. A `count` above zero follows the label. */
export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

/** A choice of an option sheet. */
export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** Keep a sheet mounted and toggle `isVisible`, so that it can animate out. */
export interface SheetProps {
  isVisible: boolean;
  /** Must set `isVisible` to false. */
  onClose: () => void;
}
