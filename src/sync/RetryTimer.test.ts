import { RetryTimer } from './RetryTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('retryNow', () => {
  it('runs the scheduled retry without its delay', () => {
    const retryTimer = new RetryTimer();
    const onRetry = jest.fn();
    retryTimer.scheduleRetry(onRetry);

    retryTimer.retryNow();

    expect(onRetry).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not repeat a retry that has run', () => {
    const retryTimer = new RetryTimer();
    const onRetry = jest.fn();
    retryTimer.scheduleRetry(onRetry);
    jest.runAllTimers();

    retryTimer.retryNow();

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});
