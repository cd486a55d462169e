import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageViewProps } from '../../views';

export function ImageView({
  uri,
  contentFit,
  accessibilityLabel,
  onError,
  style,
}: ImageViewProps): ReactElement {
  return (
    <Image
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      contentFit={contentFit}
      // A disk cache would keep a company's documents after a sign-out.
      cachePolicy="memory"
      // A recycled list row would otherwise show its previous image until this one loads.
      recyclingKey={uri}
      onError={onError}
      style={style}
    />
  );
}
