import type { CalendarDate } from '@footing/domain/records/types';
import type { ComponentType, ReactElement } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element for each page. */
  children: ReactElement[];
}

export interface PdfViewProps {
  /** A URI from `LocalFiles.getUri`. */
  uri: string;
  accessibilityLabel: string;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

/** A modal calendar that is open while it is mounted. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface ImageViewProps {
  /** A remote URL, a picked file's URI or a URI from `LocalFiles.getUri`. */
  uri: string;
  contentFit: 'cover' | 'contain';
  accessibilityLabel: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
}

/** Views that are backed by native code. */
export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  ImageView: ComponentType<ImageViewProps>;
}
