import { render, screen } from '@testing-library/react-native';
import { ImageView } from './ImageView';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));

describe('ImageView', () => {
  it('keeps the image out of the disk cache', () => {
    render(
      <ImageView uri="https://files.example.com/thumbnail" contentFit="cover" accessibilityLabel="Receipt" />,
    );

    expect(screen.getByRole('image', { name: 'Receipt' })).toHaveProp('cachePolicy', 'memory');
  });
});
