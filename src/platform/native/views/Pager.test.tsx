import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Pager } from './Pager';

jest.mock('react-native-pager-view', () => 'PagerView');

const setPage = jest.fn();
const onPageChange = jest.fn();

function buildPager(pageIndex) {
  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text key="open">Open</Text>
      <Text key="completed">Completed</Text>
    </Pager>
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  render(buildPager(0), { createNodeMock: () => ({ setPage }) });
});

describe('Pager', () => {
  it('reports a swipe', () => {
    fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  it('scrolls when pageIndex changes', () => {
    screen.rerender(buildPager(1));

    expect(setPage.mock.calls).toEqual([[1]]);
  });

  it('does not report the page that the caller selected', () => {
    screen.rerender(buildPager(1));

    fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(onPageChange).not.toHaveBeenCalled();
  });
});
