import { renderHook } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS, useDoubleTapGuard } from './useDoubleTapGuard';

describe('useDoubleTapGuard', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [DOUBLE_TAP_INTERVAL_MS - 1, 1],
    [DOUBLE_TAP_INTERVAL_MS, 2],
  ])('turns two calls that are %d ms apart into %d', (delayMs, expectedCallCount) => {
    const action = jest.fn();
    const { result } = renderHook(() => useDoubleTapGuard(action));

    result.current();
    jest.advanceTimersByTime(delayMs);
    result.current();

    expect(action).toHaveBeenCalledTimes(expectedCallCount);
  });
});
