import { useState, type ReactElement } from 'react';
import { Button, Image, Modal, StyleSheet, TextInput, View } from 'react-native';
import type {
  DatePickerProps,
  ImageViewProps,
  NativeViews,
  PagerProps,
  PdfViewProps,
} from '../../src/platform/views';

/** Keeps every page mounted, as the native pager does, and shows the selected one. */
function Pager({ pageIndex, children }: PagerProps): ReactElement {
  return (
    <View testID="pager" style={styles.visible}>
      {children.map((page, index) => (
        <View key={page.key} style={index === pageIndex ? styles.visible : styles.hidden}>
          {page}
        </View>
      ))}
    </View>
  );
}

/** Draws nothing, and exposes `uri` as its accessibility value. */
function PdfView({ uri, accessibilityLabel, style }: PdfViewProps): ReactElement {
  return (
    <View
      accessible
      testID="pdf-view"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: uri }}
      style={style}
    />
  );
}

/** Takes the date as `YYYY-MM-DD` text. */
function DatePicker({ value, minimumDate = '', onConfirm, onCancel }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Modal onRequestClose={onCancel}>
      <TextInput accessibilityLabel="Selected date" value={date} onChangeText={setDate} />
      <Button
        title="Confirm"
        accessibilityLabel="Confirm date"
        disabled={date < minimumDate}
        onPress={() => onConfirm(date)}
      />
      <Button title="Dismiss" accessibilityLabel="Dismiss calendar" onPress={onCancel} />
    </Modal>
  );
}

function ImageView({ uri, contentFit, ...imageProps }: ImageViewProps): ReactElement {
  return (
    <Image accessible accessibilityRole="image" source={{ uri }} resizeMode={contentFit} {...imageProps} />
  );
}

export const simpleViews: NativeViews = { Pager, PdfView, DatePicker, ImageView };

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
