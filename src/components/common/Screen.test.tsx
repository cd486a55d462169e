import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import { ComponentProviders } from '../../../tests/support/ComponentProviders';
import { Screen } from './Screen';

describe('Screen', () => {
  it('keeps the footer above a keyboard that does not resize the window', async () => {
    render(<Screen footer={<Text>Composer</Text>} />, { wrapper: ComponentProviders });

    await act(async () => {
      fireEvent(screen.root, 'layout', {
        persist: jest.fn(),
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
      });
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 },
      });
    });

    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  });
});
