import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../views';

const FIT_WIDTH_POLICY = 0;

export function PdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps): ReactElement {
  // On iOS the library decodes the URI twice, so a percent sign in the path needs a second escape.
  const sourceUri = Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri;
  return (
    <View role="document" accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf
        source={{ uri: sourceUri }}
        fitPolicy={FIT_WIDTH_POLICY}
        maxScale={5}
        trustAllCerts={false}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
