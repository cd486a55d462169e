import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ComponentProviders } from '../../../tests/support/ComponentProviders';
import { KEYBOARD_FRAME, showKeyboard } from '../../../tests/support/keyboard';
import { Screen } from './Screen';

describe('Screen', () => {
  it('keeps the footer above a keyboard that does not resize the window', async () => {
    render(<Screen footer={<Text>Composer</Text>} />, { wrapper: ComponentProviders });

    await act(async () => {
      fireEvent(screen.root, 'layout', {
        persist: jest.fn(),
        nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
      });
    });
    await showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_FRAME.height });
  });
});
