import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import type { FileSource } from '../../hooks/documents/useFilePicker';
import type { Tone } from '../../theme/theme';

export const FILE_SOURCES: readonly { source: FileSource; icon: LucideIcon; tone: Tone }[] = [
  { source: 'camera', icon: Camera, tone: 'success' },
  { source: 'photos', icon: ImageIcon, tone: 'accent' },
  { source: 'files', icon: FolderOpen, tone: 'primary' },
];
