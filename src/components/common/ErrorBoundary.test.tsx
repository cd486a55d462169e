import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

describe('ErrorBoundary', () => {
  let shouldThrow = true;

  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed because shouldThrow=true');
    }
    return <Text>Home</Text>;
  }

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    render(
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>,
    );
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('shows the fallback when a child throws', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders its children again after "Try again"', () => {
    shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});
