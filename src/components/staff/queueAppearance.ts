import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { QueueCountName } from '@footing/domain/staff/workQueue';
import type { Tone } from '../../theme/theme';

export const QUEUE_COUNT_TONES: Record<QueueCountName, Tone> = {
  submitted: 'success',
  answered: 'accent',
  documents: 'primary',
  messages: 'neutral',
  comments: 'neutral',
  overdue: 'danger',
  open: 'warning',
  flagged: 'warning',
};

export const QUEUE_COUNT_ICONS: Record<QueueCountName, LucideIcon> = {
  submitted: CircleCheck,
  answered: ArrowLeftRight,
  documents: FileText,
  messages: MessageCircle,
  comments: MessageSquare,
  overdue: ClockAlert,
  open: ListChecks,
  flagged: Flag,
};
