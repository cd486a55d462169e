import { Platform } from 'react-native';
import type { NativeViews } from '../../views';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { ImageView } from './ImageView';
import { Pager } from './Pager';
import { PdfView } from './PdfView';

// With inline requires, a getter defers loading its library until a screen uses the view.
export const nativeViews: NativeViews = {
  get Pager() {
    return Pager;
  },
  get PdfView() {
    return PdfView;
  },
  get DatePicker() {
    return Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet;
  },
  get ImageView() {
    return ImageView;
  },
};
