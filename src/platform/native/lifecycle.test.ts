import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

describe('lifecycle', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'active'],
  ])('reports the status %s as %s', (status, expectedState) => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);
    const [, emitStatus] = AppState.addEventListener.mock.lastCall;

    emitStatus(status);

    expect(listener).toHaveBeenCalledWith(expectedState);
  });
});
