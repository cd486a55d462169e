import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageViewProps } from '../../../src/platform/views';
import { isLocalUri, readBlob } from '../standIns/browserFiles';

async function resolveImageUrl(uri: string): Promise<string> {
  return isLocalUri(uri) ? URL.createObjectURL(await readBlob(uri)) : uri;
}

export function BrowserImageView(props: ImageViewProps): ReactElement {
  const { uri, contentFit, accessibilityLabel, onError, style } = props;
  const [imageUrl, setImageUrl] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const urlPromise = resolveImageUrl(uri);
    urlPromise.then(setImageUrl, () => reportError());
    return () => {
      urlPromise.then(URL.revokeObjectURL, () => undefined);
    };
  }, [uri]);

  return (
    <View style={[styles.frame, style]}>
      {imageUrl && (
        <img className={`image-${contentFit}`} src={imageUrl} alt={accessibilityLabel} onError={onError} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
