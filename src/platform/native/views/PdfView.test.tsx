import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

describe('PdfView', () => {
  it('encodes a percent sign once for each time that the library decodes it', () => {
    render(<PdfView uri="file:///100%25.pdf" accessibilityLabel="Bill" onError={jest.fn()} />);

    expect(screen.UNSAFE_getByType('Pdf').props.source.uri).toBe(
      Platform.select({ ios: 'file:///100%2525.pdf', android: 'file:///100%25.pdf' }),
    );
  });

  it('reports a file that cannot be opened', () => {
    const onError = jest.fn();
    const error = new Error('Password required or incorrect password.');
    render(<PdfView uri="file:///bill.pdf" accessibilityLabel="Bill" onError={onError} />);

    screen.UNSAFE_getByType('Pdf').props.onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});
