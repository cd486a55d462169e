import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { pressButton, typeText } from '../../tests/support/interactions';
import { simpleViews } from './simpleViews';

const { DatePicker, Pager } = simpleViews;

const PAGES = [<Text key="open">Open</Text>, <Text key="completed">Completed</Text>];

describe('Pager', () => {
  it('shows only the selected page', () => {
    render(
      <Pager pageIndex={1} onPageChange={jest.fn()}>
        {PAGES}
      </Pager>,
    );

    expect(screen.getByText('Completed')).toBeOnTheScreen();
    expect(screen.queryByText('Open')).toBeNull();
  });

  it('reports a simulated swipe', () => {
    const onPageChange = jest.fn();
    render(
      <Pager pageIndex={0} onPageChange={onPageChange}>
        {PAGES}
      </Pager>,
    );

    fireEvent(screen.getByTestId('pager'), 'pageChange', 1);

    expect(onPageChange).toHaveBeenCalledWith(1);
  });
});

describe('DatePicker', () => {
  it('confirms the typed date', async () => {
    const onConfirm = jest.fn();
    render(<DatePicker value="2030-01-01" onConfirm={onConfirm} onCancel={jest.fn()} />);

    await typeText('Selected date', '2030-01-31');
    await pressButton('Confirm date');

    expect(onConfirm).toHaveBeenCalledWith('2030-01-31');
  });
});
