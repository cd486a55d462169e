import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Landmark from 'lucide-react-native/icons/landmark';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { navigation as navigationText } from '../../i18n/en/navigation';
import type { Tone } from '../../theme/theme';
import type { AppNavigation } from '../types';

export interface CreateMenuAction {
  name: keyof typeof navigationText.menu;
  icon: LucideIcon;
  tone: Tone;
  isStaffOnly?: boolean;
  /** Available also for an inactive company. */
  isReadOnly?: boolean;
  openScreen: (navigation: AppNavigation) => void;
}

export const CREATE_MENU_ACTIONS: readonly CreateMenuAction[] = [
  {
    name: 'newTodo',
    icon: ListPlus,
    tone: 'primary',
    isStaffOnly: true,
    openScreen: navigation => navigation.navigate('TodoForm', {}),
  },
  {
    name: 'addTransaction',
    icon: ArrowLeftRight,
    tone: 'warning',
    isStaffOnly: true,
    openScreen: navigation => navigation.navigate('TransactionForm', {}),
  },
  {
    name: 'importLedger',
    icon: FileSpreadsheet,
    tone: 'accent',
    isStaffOnly: true,
    openScreen: navigation => navigation.navigate('LedgerImport'),
  },
  {
    name: 'scanReceipt',
    icon: ScanLine,
    tone: 'success',
    openScreen: navigation => navigation.navigate('Upload', { kind: 'receipt', source: 'camera' }),
  },
  {
    name: 'uploadBill',
    icon: FileText,
    tone: 'primary',
    openScreen: navigation => navigation.navigate('Upload', { kind: 'bill' }),
  },
  {
    name: 'uploadTaxDocument',
    icon: Landmark,
    tone: 'accent',
    openScreen: navigation => navigation.navigate('Upload', { kind: 'tax_document' }),
  },
  {
    name: 'uploadOther',
    icon: Paperclip,
    tone: 'warning',
    openScreen: navigation => navigation.navigate('Upload', { kind: 'other' }),
  },
  {
    name: 'allDocuments',
    icon: FolderOpen,
    tone: 'neutral',
    isReadOnly: true,
    openScreen: navigation => navigation.navigate('Documents'),
  },
];
